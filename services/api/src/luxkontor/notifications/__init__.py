"""The notification inbox and its delivery channels."""
