"""Where file contents are kept."""
