"""Index messages by author and time"""

from alembic import op

revision = "4fc85500eb23"
down_revision = "8e8f0826bd2d"


def upgrade() -> None:
    op.create_index(
        op.f("ix_messages_author_id_created_at"),
        "messages",
        ["author_id", "created_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_messages_author_id_created_at"), table_name="messages")
