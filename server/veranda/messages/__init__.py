"""Messages in any scope."""
