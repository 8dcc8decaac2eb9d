"""Add durable tasks"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "b71d3e5a90c4"
down_revision = "b7d31c9e52a4"


def upgrade() -> None:
    op.create_table(
        "durable_tasks",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("arguments", postgresql.JSONB(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_durable_tasks")),
    )
    op.create_index(op.f("ix_durable_tasks_due_at"), "durable_tasks", ["due_at"])


def downgrade() -> None:
    op.drop_table("durable_tasks")
