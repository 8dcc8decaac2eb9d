"""Add attachments"""

import sqlalchemy as sa
from alembic import op

revision = "5db0c3bf722e"
down_revision = "d8e7600eeb74"


def upgrade() -> None:
    op.create_table(
        "attachments",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("uploader_id", sa.Text(collation="C"), nullable=True),
        sa.Column("scope_id", sa.Text(collation="C"), nullable=True),
        sa.Column("message_id", sa.Text(collation="C"), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "image",
                "video",
                "voice",
                "file",
                name="attachmentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_ms", sa.Integer(), nullable=True),
        sa.Column("waveform", sa.Text(), nullable=True),
        sa.Column("placeholder", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_attachments_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["scope_id"], ["scopes.id"], name=op.f("fk_attachments_scope_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["users.id"],
            name=op.f("fk_attachments_uploader_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(
        "ix_attachments_detached",
        "attachments",
        ["id"],
        unique=False,
        postgresql_where=sa.text("(message_id IS NULL OR uploader_id IS NULL)"),
    )
    op.create_index(op.f("ix_attachments_message_id"), "attachments", ["message_id"], unique=False)
    op.create_index(
        op.f("ix_attachments_scope_id_id"), "attachments", ["scope_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_attachments_uploader_id"), "attachments", ["uploader_id"], unique=False
    )
    op.add_column(
        "messages",
        sa.Column(
            "attachment_kind",
            sa.Enum(
                "image",
                "video",
                "voice",
                "file",
                name="attachmentkind",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
    )


def downgrade() -> None:
    op.drop_column("messages", "attachment_kind")
    op.drop_index(op.f("ix_attachments_uploader_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_scope_id_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_message_id"), table_name="attachments")
    op.drop_index(
        "ix_attachments_detached",
        table_name="attachments",
        postgresql_where=sa.text("(message_id IS NULL OR uploader_id IS NULL)"),
    )
    op.drop_table("attachments")
