from enum import StrEnum

from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from veranda.core.database import Model, create_enum_type, foreign_key_column, id_column
from veranda.roles.permissions import Permission

PermissionArray = ARRAY(create_enum_type(Permission))


class RoleColor(StrEnum):
    BLUE = "blue"
    PURPLE = "purple"
    PINK = "pink"
    ORANGE = "orange"
    GREEN = "green"
    TEAL = "teal"
    RED = "red"
    YELLOW = "yellow"


class Role(Model):
    """The @everyone role has its community's id and position 0."""

    __tablename__ = "roles"

    id: Mapped[str] = id_column()
    community_id: Mapped[str] = foreign_key_column("communities.id", index=True)
    name: Mapped[str]
    # None for @everyone only.
    color: Mapped[RoleColor | None]
    position: Mapped[int]
    permissions: Mapped[list[Permission]] = mapped_column(PermissionArray)

    @property
    def is_everyone(self) -> bool:
        return self.id == self.community_id
