"""Files sent with messages."""
