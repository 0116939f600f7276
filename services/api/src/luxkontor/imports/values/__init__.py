"""Parsers for single values. Each takes a non-empty cell and returns its value or raises InputError."""
