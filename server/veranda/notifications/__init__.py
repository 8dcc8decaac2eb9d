"""Notifications, their delivery to devices as pushes, and mutes."""
