"""Direct messages and groups."""
