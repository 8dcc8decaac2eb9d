"""Index member names"""

import sqlalchemy as sa
from alembic import op

revision = "b7d31c9e52a4"
down_revision = "4fc85500eb23"

IGNORED_MARK = r"[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u00ad\ufe00-\ufe0f]"


def add_search_name(table: str, name: str, *, nullable: bool) -> None:
    unaccented = f"regexp_replace(normalize({name}, NFD), '{IGNORED_MARK}', '', 'g')"
    folded = sa.Computed(f'upper({unaccented} COLLATE "und-x-icu") COLLATE "C"', persisted=True)
    op.add_column(table, sa.Column("search_name", sa.Text(), folded, nullable=nullable))


def upgrade() -> None:
    add_search_name("users", "display_name || ' ' || username", nullable=False)
    add_search_name("memberships", "nickname", nullable=True)
    op.create_index("ix_users_sort_name", "users", [sa.text("lower(display_name)"), "id"])
    op.create_index(
        "ix_memberships_sort_name",
        "memberships",
        ["community_id", sa.text("lower(nickname)"), "user_id"],
        postgresql_where=sa.text("nickname IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_memberships_sort_name", table_name="memberships")
    op.drop_index("ix_users_sort_name", table_name="users")
    op.drop_column("memberships", "search_name")
    op.drop_column("users", "search_name")
