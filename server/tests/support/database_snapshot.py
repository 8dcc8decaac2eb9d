from veranda.core.database import db


class DatabaseSnapshot:
    """Copies every row to temporary tables of a psycopg connection in autocommit mode."""

    def __init__(self, connection):
        self.connection = connection
        connection.execute("SET synchronous_commit = off")
        for table in db.metadata.sorted_tables:
            connection.execute(f"CREATE TEMPORARY TABLE saved_{table} AS TABLE {table}")

    def restore(self):
        statements = [f"DELETE FROM {table}" for table in reversed(db.metadata.sorted_tables)]
        for table in db.metadata.sorted_tables:
            names = ", ".join(f'"{column.name}"' for column in table.columns if not column.computed)
            statements.append(f"INSERT INTO {table} ({names}) SELECT {names} FROM saved_{table}")
        self.connection.execute("; ".join(statements))

    def count_added_rows(self, table):
        statement = f"SELECT (SELECT count(*) FROM {table}) - count(*) FROM saved_{table}"
        return self.connection.execute(statement).fetchone()[0]
