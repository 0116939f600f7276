"""Illustrations and datasheets of the sample catalog."""
