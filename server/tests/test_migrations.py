from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from veranda.core.database import db


def test_migrations_match_the_models(app):
    with app.app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, db.metadata) == []
