from apiflask import APIBlueprint, EmptySchema

from veranda.auth.guard import get_current_user_id
from veranda.core.pagination import PageQuery
from veranda.invites import redemption, service
from veranda.invites.schemas import InviteLimits, InvitePage, InvitePreview, InviteSchema

blueprint = APIBlueprint("invites", __name__)


@blueprint.get("/communities/<id:community_id>/invites")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(InvitePage)
def list_invites(community_id: str, query: PageQuery) -> InvitePage:
    return service.list_invites(get_current_user_id(), community_id, query)


@blueprint.post("/communities/<id:community_id>/invites")
@blueprint.input(InviteLimits, arg_name="body")
@blueprint.output(InviteSchema, status_code=201)
def create_invite(community_id: str, body: InviteLimits) -> InviteSchema:
    return service.create_invite(get_current_user_id(), community_id, body)


@blueprint.put("/communities/<id:community_id>/invites/<id:invite_id>")
@blueprint.input(InviteLimits, arg_name="body")
@blueprint.output(InviteSchema)
def update_invite(community_id: str, invite_id: str, body: InviteLimits) -> InviteSchema:
    return service.update_invite(get_current_user_id(), community_id, invite_id, body)


@blueprint.delete("/communities/<id:community_id>/invites/<id:invite_id>")
@blueprint.output(EmptySchema, status_code=204)
def revoke_invite(community_id: str, invite_id: str) -> str:
    service.revoke_invite(get_current_user_id(), community_id, invite_id)
    return ""


@blueprint.get("/invites/<code>")
@blueprint.output(InvitePreview)
def preview_invite(code: str) -> InvitePreview:
    return redemption.preview_invite(get_current_user_id(), code)


@blueprint.post("/invites/<code>/redeem")
@blueprint.output(InvitePreview)
def redeem_invite(code: str) -> InvitePreview:
    return redemption.redeem_invite(get_current_user_id(), code)
