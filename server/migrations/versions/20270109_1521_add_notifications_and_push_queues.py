"""Add notifications and push queues"""

import sqlalchemy as sa
from alembic import op

revision = "869ce5206353"
down_revision = "b5048875a96b"


def upgrade() -> None:
    op.create_table(
        "notification_settings",
        sa.Column("user_id", sa.Text(collation="C"), nullable=False),
        sa.Column("target_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "level",
            sa.Enum(
                "all", "mentions", "nothing", name="notificationlevel", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("muted_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_settings_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "target_id", name=op.f("pk_notification_settings")),
    )
    op.create_index(
        op.f("ix_notification_settings_target_id"),
        "notification_settings",
        ["target_id"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("user_id", sa.Text(collation="C"), nullable=False),
        sa.Column("subject_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "messages",
                "call",
                "friend_request",
                "report",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("community_id", sa.Text(collation="C"), nullable=True),
        sa.Column("sequence_number", sa.Integer(), nullable=True),
        sa.Column("raised_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "subject_id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_community_id"), "notifications", ["community_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_subject_id"), "notifications", ["subject_id"], unique=False
    )
    op.create_table(
        "push_cursors",
        sa.Column("scope_id", sa.Text(collation="C"), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"], ["scopes.id"], name=op.f("fk_push_cursors_scope_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("scope_id", name=op.f("pk_push_cursors")),
    )
    op.create_table(
        "push_devices",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("user_id", sa.Text(collation="C"), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["id"], ["auth_sessions.id"], name=op.f("fk_push_devices_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_push_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_devices")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_push_devices_token_hash")),
    )
    op.create_index(op.f("ix_push_devices_user_id"), "push_devices", ["user_id"], unique=False)
    op.create_table(
        "queued_pushes",
        sa.Column("device_id", sa.Text(collation="C"), nullable=False),
        sa.Column("subject_id", sa.Text(collation="C"), nullable=False),
        sa.Column("push_id", sa.Text(collation="C"), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["push_devices.id"],
            name=op.f("fk_queued_pushes_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_id", "subject_id", name=op.f("pk_queued_pushes")),
    )


def downgrade() -> None:
    op.drop_table("queued_pushes")
    op.drop_index(op.f("ix_push_devices_user_id"), table_name="push_devices")
    op.drop_table("push_devices")
    op.drop_table("push_cursors")
    op.drop_index(op.f("ix_notifications_subject_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_community_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_notification_settings_target_id"), table_name="notification_settings")
    op.drop_table("notification_settings")
