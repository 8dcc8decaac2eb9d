"""Add calls"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "981fa16a9655"
down_revision = "5db0c3bf722e"


def upgrade() -> None:
    op.create_table(
        "calls",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("scope_id", sa.Text(collation="C"), nullable=False),
        sa.Column("community_id", sa.Text(collation="C"), nullable=True),
        sa.Column("caller_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("voice", "video", name="callkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "ringing",
                "active",
                "ended",
                "missed",
                "declined",
                name="callstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("ringing_user_ids", postgresql.ARRAY(sa.Text(collation="C")), nullable=False),
        sa.Column("muted_user_ids", postgresql.ARRAY(sa.Text(collation="C")), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["caller_id"], ["users.id"], name=op.f("fk_calls_caller_id"), ondelete="RESTRICT"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
        sa.UniqueConstraint("scope_id", name=op.f("uq_calls_scope_id")),
    )
    op.create_index(op.f("ix_calls_community_id"), "calls", ["community_id"], unique=False)
    op.create_table(
        "call_participants",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("call_id", sa.Text(collation="C"), nullable=False),
        sa.Column("user_id", sa.Text(collation="C"), nullable=False),
        sa.Column("auth_session_id", sa.Text(collation="C"), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "allowed_sources",
            postgresql.ARRAY(
                sa.Enum(
                    "microphone",
                    "camera",
                    "screen",
                    name="callmediasource",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column(
            "active_sources",
            postgresql.ARRAY(
                sa.Enum(
                    "microphone",
                    "camera",
                    "screen",
                    name="callmediasource",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("is_connected", sa.Boolean(), nullable=False),
        sa.Column("relay_session_id", sa.BigInteger(), nullable=False),
        sa.Column("publisher_handle_id", sa.BigInteger(), nullable=True),
        sa.Column("subscriber_handle_id", sa.BigInteger(), nullable=True),
        sa.Column("feed_id", sa.Text(collation="C"), nullable=True),
        sa.Column("subscriptions", postgresql.ARRAY(sa.Text(), dimensions=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_call_participants_call_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_call_participants_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call_participants")),
        sa.UniqueConstraint("user_id", name=op.f("uq_call_participants_user_id")),
    )
    op.create_index(
        op.f("ix_call_participants_call_id"), "call_participants", ["call_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_call_participants_call_id"), table_name="call_participants")
    op.drop_table("call_participants")
    op.drop_index(op.f("ix_calls_community_id"), table_name="calls")
    op.drop_table("calls")
