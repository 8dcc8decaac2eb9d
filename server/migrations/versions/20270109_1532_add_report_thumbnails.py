"""Add report thumbnails"""

import sqlalchemy as sa
from alembic import op

revision = "8e8f0826bd2d"
down_revision = "869ce5206353"


def upgrade() -> None:
    op.create_table(
        "report_thumbnails",
        sa.Column("attachment_id", sa.Text(collation="C"), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("attachment_id", name=op.f("pk_report_thumbnails")),
    )


def downgrade() -> None:
    op.drop_table("report_thumbnails")
