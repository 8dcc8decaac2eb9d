"""Add account settings and hosted login"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "7bcb1bb4c8f3"
down_revision = "981fa16a9655"


def upgrade() -> None:
    op.create_table(
        "hosted_login_grants",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("issuer", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("verified_email", sa.Text(), nullable=True),
        sa.Column("suggested_username", sa.Text(), nullable=False),
        sa.Column("suggested_display_name", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_hosted_login_grants")),
    )
    op.create_table(
        "registration_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("remaining_uses", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_registration_codes")),
    )
    op.create_table(
        "data_exports",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("user_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "ready", name="dataexportstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("byte_count", sa.BigInteger(), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_data_exports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_data_exports")),
        sa.UniqueConstraint("user_id", name=op.f("uq_data_exports_user_id")),
    )
    op.create_table(
        "deletion_requests",
        sa.Column("user_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "state",
            sa.Enum("requested", "completed", name="deletionstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("new_owner_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deletion_requests_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_deletion_requests")),
    )
    op.create_table(
        "hosted_identities",
        sa.Column("issuer", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(collation="C"), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_hosted_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("issuer", "subject", name=op.f("pk_hosted_identities")),
        sa.UniqueConstraint("user_id", "issuer", name=op.f("uq_hosted_identities_user_id_issuer")),
    )
    op.create_table(
        "mailed_codes",
        sa.Column("user_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "password_reset",
                "email_change",
                name="mailedcodepurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_mailed_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_mailed_codes")),
    )


def downgrade() -> None:
    op.drop_table("mailed_codes")
    op.drop_table("hosted_identities")
    op.drop_table("deletion_requests")
    op.drop_table("data_exports")
    op.drop_table("registration_codes")
    op.drop_table("hosted_login_grants")
