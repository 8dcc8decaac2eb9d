"""The Veranda chat server."""
