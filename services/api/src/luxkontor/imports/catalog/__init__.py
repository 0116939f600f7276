"""Merges the records of a catalog file into the stored products."""
