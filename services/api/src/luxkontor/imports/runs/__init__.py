"""Imports that the back office uploads and the worker runs."""
