"""Catalog, price and stock imports."""
