"""Add suspended and deleted users"""

import sqlalchemy as sa
from alembic import op

revision = "1a779290e706"
down_revision = "4a75107aceab"


def upgrade() -> None:
    op.add_column(
        "users",
        sa.Column(
            "is_email_verified", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
    )
    op.add_column("users", sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("users", sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True))
    op.alter_column("users", "email", existing_type=sa.TEXT(), nullable=True)
    op.alter_column("users", "password_hash", existing_type=sa.TEXT(), nullable=True)
    op.drop_constraint(op.f("uq_users_username"), "users", type_="unique")
    op.create_index(
        op.f("ix_users_username"),
        "users",
        ["username"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_users_username"),
        table_name="users",
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_unique_constraint(
        op.f("uq_users_username"), "users", ["username"], postgresql_nulls_not_distinct=False
    )
    op.alter_column("users", "password_hash", existing_type=sa.TEXT(), nullable=False)
    op.alter_column("users", "email", existing_type=sa.TEXT(), nullable=False)
    op.drop_column("users", "deleted_at")
    op.drop_column("users", "suspended_at")
    op.drop_column("users", "is_email_verified")
