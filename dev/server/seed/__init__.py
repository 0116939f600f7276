"""Sample data for development, tests and benchmarks."""
