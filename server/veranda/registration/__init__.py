"""Who may create an account on this server."""
