"""Infrastructure that every domain package builds on."""
