"""Timeouts, kicks, bans and the review of a member's messages."""
