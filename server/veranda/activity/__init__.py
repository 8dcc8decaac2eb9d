"""The mentions, replies and missed calls of a user."""
