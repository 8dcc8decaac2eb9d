"""Add search, pins and activity"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "b5048875a96b"
down_revision = "6544e96639c8"


def upgrade() -> None:
    op.add_column(
        "calls",
        sa.Column("missed_user_ids", postgresql.ARRAY(sa.Text(collation="C")), nullable=False),
    )
    op.add_column("messages", sa.Column("search_vector", postgresql.TSVECTOR(), nullable=True))
    op.add_column("messages", sa.Column("pinned_at", sa.DateTime(timezone=True), nullable=True))
    op.create_index(
        op.f("ix_messages_mentioned_ids"),
        "messages",
        ["mentioned_ids"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
        postgresql_where=sa.text("mentioned_ids <> '{}'"),
    )
    op.create_index(
        "ix_messages_pins",
        "messages",
        ["scope_id"],
        unique=False,
        postgresql_where=sa.text("pinned_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_search_vector"),
        "messages",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_messages_search_vector"),
        table_name="messages",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.drop_index(
        "ix_messages_pins", table_name="messages", postgresql_where=sa.text("pinned_at IS NOT NULL")
    )
    op.drop_index(
        op.f("ix_messages_mentioned_ids"),
        table_name="messages",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
        postgresql_where=sa.text("mentioned_ids <> '{}'"),
    )
    op.drop_column("messages", "pinned_at")
    op.drop_column("messages", "search_vector")
    op.drop_column("calls", "missed_user_ids")
