from alembic import context
from sqlalchemy import func, select

from veranda.core.database import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        # When machines start together, one migrates and the others then find nothing to do.
        context.execute(select(func.pg_advisory_xact_lock(func.hashtext("veranda.migrations"))))
        context.run_migrations()
