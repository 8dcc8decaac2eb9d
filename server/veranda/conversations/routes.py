from apiflask import APIBlueprint, EmptySchema

from veranda.auth.guard import get_current_user_id
from veranda.conversations import groups, service
from veranda.conversations.schemas import (
    AddGroupMembersRequest,
    ConversationPage,
    ConversationSchema,
    CreateGroupRequest,
    OpenDmRequest,
    RenameGroupRequest,
)
from veranda.core.pagination import PageQuery

blueprint = APIBlueprint("conversations", __name__)


@blueprint.get("/conversations")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ConversationPage)
def list_conversations(query: PageQuery) -> ConversationPage:
    return service.list_conversations(get_current_user_id(), query)


@blueprint.get("/conversations/<id:conversation_id>")
@blueprint.output(ConversationSchema)
def get_conversation(conversation_id: str) -> ConversationSchema:
    return service.get_conversation(get_current_user_id(), conversation_id)


@blueprint.post("/dms")
@blueprint.input(OpenDmRequest, arg_name="body")
@blueprint.output(ConversationSchema)
def open_dm(body: OpenDmRequest) -> ConversationSchema:
    return service.open_dm(get_current_user_id(), body.user_id)


@blueprint.post("/groups")
@blueprint.input(CreateGroupRequest, arg_name="body")
@blueprint.output(ConversationSchema, status_code=201)
def create_group(body: CreateGroupRequest) -> ConversationSchema:
    return groups.create_group(get_current_user_id(), body.user_ids)


@blueprint.patch("/groups/<id:conversation_id>")
@blueprint.input(RenameGroupRequest, arg_name="body")
@blueprint.output(ConversationSchema)
def rename_group(conversation_id: str, body: RenameGroupRequest) -> ConversationSchema:
    return groups.rename_group(get_current_user_id(), conversation_id, body.name)


@blueprint.post("/groups/<id:conversation_id>/members")
@blueprint.input(AddGroupMembersRequest, arg_name="body")
@blueprint.output(ConversationSchema)
def add_group_members(conversation_id: str, body: AddGroupMembersRequest) -> ConversationSchema:
    return groups.add_members(get_current_user_id(), conversation_id, body.user_ids)


@blueprint.delete("/groups/<id:conversation_id>/members/<id:member_id>")
@blueprint.output(ConversationSchema)
def remove_group_member(conversation_id: str, member_id: str) -> ConversationSchema:
    return groups.remove_member(get_current_user_id(), conversation_id, member_id)


@blueprint.post("/groups/<id:conversation_id>/leave")
@blueprint.output(EmptySchema, status_code=204)
def leave_group(conversation_id: str) -> str:
    groups.leave_group(get_current_user_id(), conversation_id)
    return ""
