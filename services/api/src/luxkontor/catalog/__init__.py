"""Categories, products, variants and their media files."""
