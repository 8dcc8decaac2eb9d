"""Codes that admit users to a community."""
