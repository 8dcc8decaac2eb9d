"""Add the audit log and role colours"""

import sqlalchemy as sa
from alembic import op

revision = "d8e7600eeb74"
down_revision = "1a779290e706"


def upgrade() -> None:
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("community_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "community_rename",
                "community_icon_update",
                "ownership_transfer",
                "channel_create",
                "channel_update",
                "channel_reorder",
                "channel_delete",
                "channel_override_update",
                "role_create",
                "role_update",
                "role_move",
                "role_delete",
                "role_assign",
                "role_unassign",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Text(collation="C"), nullable=True),
        sa.Column("target_user_id", sa.Text(collation="C"), nullable=True),
        sa.Column("subject_name", sa.Text(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["community_id"],
            ["communities.id"],
            name=op.f("fk_audit_entries_community_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["target_user_id"],
            ["users.id"],
            name=op.f("fk_audit_entries_target_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_actor_id"), "audit_entries", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_community_id_id"),
        "audit_entries",
        ["community_id", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_target_user_id"), "audit_entries", ["target_user_id"], unique=False
    )
    op.alter_column(
        "roles",
        "color",
        existing_type=sa.TEXT(),
        type_=sa.Enum(
            "blue",
            "purple",
            "pink",
            "orange",
            "green",
            "teal",
            "red",
            "yellow",
            name="rolecolor",
            native_enum=False,
            length=32,
        ),
        nullable=True,
    )


def downgrade() -> None:
    op.alter_column(
        "roles",
        "color",
        existing_type=sa.Enum(
            "blue",
            "purple",
            "pink",
            "orange",
            "green",
            "teal",
            "red",
            "yellow",
            name="rolecolor",
            native_enum=False,
            length=32,
        ),
        type_=sa.TEXT(),
        nullable=False,
    )
    op.drop_index(op.f("ix_audit_entries_target_user_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_community_id_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_actor_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
