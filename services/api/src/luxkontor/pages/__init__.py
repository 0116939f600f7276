"""The layout, style sheet and protection that all server-rendered pages share."""
