"""Generate codes when they are mailed"""

from alembic import op

revision = "4e8a1c6f2d93"
down_revision = "b71d3e5a90c4"


def upgrade() -> None:
    op.alter_column("mailed_codes", "code_hash", nullable=True)


def downgrade() -> None:
    op.execute("DELETE FROM mailed_codes WHERE code_hash IS NULL")
    op.alter_column("mailed_codes", "code_hash", nullable=False)
