"""Customer prices and the price rule."""
