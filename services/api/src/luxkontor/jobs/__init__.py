"""Background jobs: rows that commit with the change that causes them, and the scheduler that runs them."""
