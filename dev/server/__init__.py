"""Development entry points of the API and the worker, with fakes, seed data and test logins."""
