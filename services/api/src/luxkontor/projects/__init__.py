"""Projects, their history and their share links."""
