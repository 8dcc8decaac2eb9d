from apiflask import APIBlueprint

from veranda.auth.guard import get_current_user_id
from veranda.messages import editing, history, lookup, reactions
from veranda.messages.schemas import (
    ChangesQuery,
    EditMessageRequest,
    HistoryQuery,
    MessageChanges,
    MessagePage,
    MessageSchema,
    ReactionRequest,
)

blueprint = APIBlueprint("messages", __name__)


@blueprint.get("/scopes/<id:scope_id>/messages")
@blueprint.input(HistoryQuery, location="query", arg_name="query")
@blueprint.output(MessagePage)
def list_messages(scope_id: str, query: HistoryQuery) -> MessagePage:
    return history.list_messages(get_current_user_id(), scope_id, query)


@blueprint.get("/scopes/<id:scope_id>/changes")
@blueprint.input(ChangesQuery, location="query", arg_name="query")
@blueprint.output(MessageChanges)
def list_message_changes(scope_id: str, query: ChangesQuery) -> MessageChanges:
    return history.list_changes(get_current_user_id(), scope_id, query.since_revision)


@blueprint.get("/messages/<id:message_id>")
@blueprint.output(MessageSchema)
def get_message(message_id: str) -> MessageSchema:
    return lookup.get_message(get_current_user_id(), message_id)


@blueprint.patch("/messages/<id:message_id>")
@blueprint.input(EditMessageRequest, arg_name="body")
@blueprint.output(MessageSchema)
def edit_message(message_id: str, body: EditMessageRequest) -> MessageSchema:
    return editing.edit_message(get_current_user_id(), message_id, body.body)


@blueprint.delete("/messages/<id:message_id>")
@blueprint.output(MessageSchema)
def delete_message(message_id: str) -> MessageSchema:
    return editing.delete_message(get_current_user_id(), message_id)


@blueprint.put("/messages/<id:message_id>/reaction")
@blueprint.input(ReactionRequest, arg_name="body")
@blueprint.output(MessageSchema)
def set_reaction(message_id: str, body: ReactionRequest) -> MessageSchema:
    return reactions.set_reaction(get_current_user_id(), message_id, body)
