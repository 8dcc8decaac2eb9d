"""What the app learns about a server before signing in."""
