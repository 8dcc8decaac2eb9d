"""Tasks that are stored in PostgreSQL until they succeed, such as sending a mail."""
