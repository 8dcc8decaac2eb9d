from apiflask import APIBlueprint

from veranda.auth.guard import get_current_user_id
from veranda.messages.schemas import MessageSchema
from veranda.pins import service
from veranda.pins.schemas import PinList, PinRequest

blueprint = APIBlueprint("pins", __name__)


@blueprint.get("/scopes/<id:scope_id>/pins")
@blueprint.output(PinList)
def list_pins(scope_id: str) -> PinList:
    return service.list_pins(get_current_user_id(), scope_id)


@blueprint.put("/messages/<id:message_id>/pin")
@blueprint.input(PinRequest, arg_name="body")
@blueprint.output(MessageSchema)
def set_pin(message_id: str, body: PinRequest) -> MessageSchema:
    return service.set_pin(get_current_user_id(), message_id, is_pinned=body.is_pinned)
