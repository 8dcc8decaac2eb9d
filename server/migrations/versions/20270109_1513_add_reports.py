"""Add reports"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "6544e96639c8"
down_revision = "12afcd6c6429"


def upgrade() -> None:
    op.create_table(
        "reports",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("client_report_id", sa.Text(), nullable=False),
        sa.Column("reporter_id", sa.Text(collation="C"), nullable=False),
        sa.Column("target_user_id", sa.Text(collation="C"), nullable=False),
        sa.Column("community_id", sa.Text(collation="C"), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "channel",
                "dm",
                "group",
                "profile",
                name="reportsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("channel_id", sa.Text(collation="C"), nullable=True),
        sa.Column("message_id", sa.Text(collation="C"), nullable=True),
        sa.Column(
            "snapshot", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "harassment",
                "illegal_content",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "actioned", "dismissed", name="reportstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "applied_actions",
            postgresql.ARRAY(
                sa.Enum(
                    "delete_message",
                    "timeout",
                    "kick",
                    "ban",
                    "suspend",
                    name="reportaction",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("reviewer_id", sa.Text(collation="C"), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["community_id"],
            ["communities.id"],
            name=op.f("fk_reports_community_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_reports_message_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["users.id"], name=op.f("fk_reports_reviewer_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["target_user_id"],
            ["users.id"],
            name=op.f("fk_reports_target_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "reporter_id", "client_report_id", name=op.f("uq_reports_reporter_id_client_report_id")
        ),
    )
    op.create_index(
        op.f("ix_reports_community_id_status_id"),
        "reports",
        ["community_id", "status", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_reports_message_id"), "reports", ["message_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_reports_message_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_community_id_status_id"), table_name="reports")
    op.drop_table("reports")
