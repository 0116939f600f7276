"""Reads BMEcat 1.2 and 2005 into the records of a catalog import."""
