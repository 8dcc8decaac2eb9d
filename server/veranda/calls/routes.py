from apiflask import APIBlueprint, EmptySchema

from veranda.auth.guard import get_current_user_id
from veranda.calls import delivery, moderation
from veranda.calls.schemas import CallList, MuteCallParticipantRequest

blueprint = APIBlueprint("calls", __name__)


@blueprint.get("/calls")
@blueprint.output(CallList)
def list_calls() -> CallList:
    return delivery.list_calls(get_current_user_id())


@blueprint.put("/scopes/<id:scope_id>/call/participants/<id:user_id>/mute")
@blueprint.input(MuteCallParticipantRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def mute_call_participant(scope_id: str, user_id: str, body: MuteCallParticipantRequest) -> str:
    moderation.set_participant_muted(
        get_current_user_id(), scope_id, user_id, is_muted=body.is_muted
    )
    return ""


@blueprint.delete("/scopes/<id:scope_id>/call/participants/<id:user_id>")
@blueprint.output(EmptySchema, status_code=204)
def disconnect_call_participant(scope_id: str, user_id: str) -> str:
    moderation.disconnect_participant(get_current_user_id(), scope_id, user_id)
    return ""
