from apiflask import APIBlueprint

from veranda.auth.guard import get_current_user_id
from veranda.conversations import service
from veranda.conversations.schemas import ConversationPage, ConversationSchema, OpenDmRequest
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
