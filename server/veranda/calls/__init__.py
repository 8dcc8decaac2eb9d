"""Calls in DMs, groups and voice channels: ringing, participants and media signalling."""
