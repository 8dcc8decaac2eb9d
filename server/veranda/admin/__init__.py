"""The `flask admin` commands."""
