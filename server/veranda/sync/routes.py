from apiflask import APIBlueprint

from veranda.auth.guard import get_current_user_id
from veranda.sync import service
from veranda.sync.schemas import MarkReadRequest, ScopeState, SyncState

blueprint = APIBlueprint("sync", __name__)


@blueprint.get("/sync")
@blueprint.output(SyncState)
def get_sync_state() -> SyncState:
    return service.get_sync_state(get_current_user_id())


@blueprint.put("/scopes/<id:scope_id>/read-state")
@blueprint.input(MarkReadRequest, arg_name="body")
@blueprint.output(ScopeState)
def mark_read(scope_id: str, body: MarkReadRequest) -> ScopeState:
    return service.mark_read(get_current_user_id(), scope_id, body.sequence_number)
