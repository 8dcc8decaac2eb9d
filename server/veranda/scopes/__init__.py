"""A scope is a conversation or a channel: what messages, read state and calls belong to."""
