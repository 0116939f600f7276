"""Reads CSV files and workbooks into records."""
