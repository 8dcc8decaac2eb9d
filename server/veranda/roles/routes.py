from apiflask import APIBlueprint, EmptySchema

from veranda.auth.guard import get_current_user_id
from veranda.roles import assignment, service
from veranda.roles.schemas import CreateRoleRequest, MoveRoleRequest, RoleSchema, UpdateRoleRequest

blueprint = APIBlueprint("roles", __name__)


@blueprint.post("/communities/<id:community_id>/roles")
@blueprint.input(CreateRoleRequest, arg_name="body")
@blueprint.output(RoleSchema, status_code=201)
def create_role(community_id: str, body: CreateRoleRequest) -> RoleSchema:
    return service.create_role(get_current_user_id(), community_id, body)


@blueprint.patch("/communities/<id:community_id>/roles/<id:role_id>")
@blueprint.input(UpdateRoleRequest, arg_name="body")
@blueprint.output(RoleSchema)
def update_role(community_id: str, role_id: str, body: UpdateRoleRequest) -> RoleSchema:
    return service.update_role(get_current_user_id(), community_id, role_id, body)


@blueprint.put("/communities/<id:community_id>/roles/<id:role_id>/position")
@blueprint.input(MoveRoleRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def move_role(community_id: str, role_id: str, body: MoveRoleRequest) -> str:
    service.move_role(get_current_user_id(), community_id, role_id, body.position)
    return ""


@blueprint.delete("/communities/<id:community_id>/roles/<id:role_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_role(community_id: str, role_id: str) -> str:
    service.delete_role(get_current_user_id(), community_id, role_id)
    return ""


@blueprint.put("/communities/<id:community_id>/members/<id:user_id>/roles/<id:role_id>")
@blueprint.output(EmptySchema, status_code=204)
def assign_role(community_id: str, user_id: str, role_id: str) -> str:
    assignment.assign_role(get_current_user_id(), community_id, user_id, role_id)
    return ""


@blueprint.delete("/communities/<id:community_id>/members/<id:user_id>/roles/<id:role_id>")
@blueprint.output(EmptySchema, status_code=204)
def unassign_role(community_id: str, user_id: str, role_id: str) -> str:
    assignment.unassign_role(get_current_user_id(), community_id, user_id, role_id)
    return ""
