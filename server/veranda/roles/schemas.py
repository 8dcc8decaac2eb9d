from typing import Annotated

from pydantic import Field, StringConstraints

from veranda.core.schemas import RequestSchema, Schema
from veranda.roles.models import RoleColor
from veranda.roles.permissions import Permission

RoleName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=32)]


class CreateRoleRequest(RequestSchema):
    name: RoleName
    color: RoleColor
    permissions: set[Permission]


class UpdateRoleRequest(RequestSchema):
    """An omitted field keeps its value."""

    name: RoleName | None = None
    color: RoleColor | None = None
    permissions: set[Permission] | None = None


class MoveRoleRequest(RequestSchema):
    position: Annotated[int, Field(ge=1)]


class RoleSchema(Schema):
    id: str
    community_id: str
    name: str
    color: RoleColor | None
    position: int
    permissions: list[Permission]
    # Whether the hierarchy lets the viewer edit and assign this role.
    is_below_viewer: bool
