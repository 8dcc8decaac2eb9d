"""Avatars and community icons."""
