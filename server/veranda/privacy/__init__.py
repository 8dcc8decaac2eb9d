"""Privacy settings and blocks."""
