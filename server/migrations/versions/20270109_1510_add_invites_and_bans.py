"""Add invites and bans"""

import sqlalchemy as sa
from alembic import op

revision = "12afcd6c6429"
down_revision = "7bcb1bb4c8f3"


def upgrade() -> None:
    op.create_table(
        "bans",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("community_id", sa.Text(collation="C"), nullable=False),
        sa.Column("user_id", sa.Text(collation="C"), nullable=False),
        sa.Column("moderator_id", sa.Text(collation="C"), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["community_id"],
            ["communities.id"],
            name=op.f("fk_bans_community_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_bans_moderator_id"), ondelete="RESTRICT"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bans")),
        sa.UniqueConstraint("user_id", "community_id", name=op.f("uq_bans_user_id_community_id")),
    )
    op.create_index(op.f("ix_bans_community_id_id"), "bans", ["community_id", "id"], unique=False)
    op.create_table(
        "invites",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("community_id", sa.Text(collation="C"), nullable=False),
        sa.Column("creator_id", sa.Text(collation="C"), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("max_uses", sa.Integer(), nullable=True),
        sa.Column("uses", sa.Integer(), nullable=False),
        sa.CheckConstraint("uses <= max_uses", name=op.f("ck_invites_uses_within_limit")),
        sa.ForeignKeyConstraint(
            ["community_id"],
            ["communities.id"],
            name=op.f("fk_invites_community_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("fk_invites_creator_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code", name=op.f("uq_invites_code")),
    )
    op.create_index(
        op.f("ix_invites_community_id_id"), "invites", ["community_id", "id"], unique=False
    )
    op.create_index(op.f("ix_invites_creator_id"), "invites", ["creator_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_invites_creator_id"), table_name="invites")
    op.drop_index(op.f("ix_invites_community_id_id"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_bans_community_id_id"), table_name="bans")
    op.drop_table("bans")
