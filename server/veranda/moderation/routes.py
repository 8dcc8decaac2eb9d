from apiflask import APIBlueprint, EmptySchema

from veranda.auth.guard import get_current_user_id
from veranda.core.pagination import PageQuery
from veranda.moderation import messages, sanctions
from veranda.moderation.schemas import (
    BanPage,
    BanRequest,
    KickRequest,
    MemberMessageList,
    TimeoutRequest,
)

blueprint = APIBlueprint("moderation", __name__)


@blueprint.put("/communities/<id:community_id>/members/<id:user_id>/timeout")
@blueprint.input(TimeoutRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def time_out_member(community_id: str, user_id: str, body: TimeoutRequest) -> str:
    sanctions.time_out_member(
        get_current_user_id(), community_id, user_id, body.timeout_minutes, body.reason
    )
    return ""


@blueprint.delete("/communities/<id:community_id>/members/<id:user_id>/timeout")
@blueprint.output(EmptySchema, status_code=204)
def remove_timeout(community_id: str, user_id: str) -> str:
    sanctions.remove_timeout(get_current_user_id(), community_id, user_id)
    return ""


@blueprint.post("/communities/<id:community_id>/members/<id:user_id>/kick")
@blueprint.input(KickRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def kick_member(community_id: str, user_id: str, body: KickRequest) -> str:
    sanctions.kick_member(get_current_user_id(), community_id, user_id, body.reason)
    return ""


@blueprint.get("/communities/<id:community_id>/members/<id:user_id>/messages")
@blueprint.output(MemberMessageList)
def list_member_messages(community_id: str, user_id: str) -> MemberMessageList:
    items = messages.list_member_messages(get_current_user_id(), community_id, user_id)
    return MemberMessageList(items=items)


@blueprint.delete("/communities/<id:community_id>/messages/<id:message_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_member_message(community_id: str, message_id: str) -> str:
    messages.delete_member_message(get_current_user_id(), community_id, message_id)
    return ""


@blueprint.get("/communities/<id:community_id>/bans")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(BanPage)
def list_bans(community_id: str, query: PageQuery) -> BanPage:
    return sanctions.list_bans(get_current_user_id(), community_id, query)


@blueprint.put("/communities/<id:community_id>/bans/<id:user_id>")
@blueprint.input(BanRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def ban_user(community_id: str, user_id: str, body: BanRequest) -> str:
    sanctions.ban_user(get_current_user_id(), community_id, user_id, body.purge_hours, body.reason)
    return ""


@blueprint.delete("/communities/<id:community_id>/bans/<id:user_id>")
@blueprint.output(EmptySchema, status_code=204)
def unban_user(community_id: str, user_id: str) -> str:
    sanctions.unban_user(get_current_user_id(), community_id, user_id)
    return ""
