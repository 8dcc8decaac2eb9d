"""A community's text and voice channels."""
