"""Account settings, password reset, suspension and deletion."""
