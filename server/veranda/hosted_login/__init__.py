"""Sign-in through the OpenID Connect provider that the admin configures."""
