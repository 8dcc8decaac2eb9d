"""Sign-up, sign-in and auth sessions."""
