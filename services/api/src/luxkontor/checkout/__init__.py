"""Turns a cart into exactly one order, at the server's prices."""
