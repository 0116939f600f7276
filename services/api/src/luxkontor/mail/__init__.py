"""Outgoing mail: queued in the caller's transaction and sent by the worker."""
