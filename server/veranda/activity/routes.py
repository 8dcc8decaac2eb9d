from apiflask import APIBlueprint

from veranda.activity import service
from veranda.activity.schemas import ActivityPage, ActivityQuery
from veranda.auth.guard import get_current_user_id

blueprint = APIBlueprint("activity", __name__)


@blueprint.get("/activity")
@blueprint.input(ActivityQuery, location="query", arg_name="query")
@blueprint.output(ActivityPage)
def list_activity(query: ActivityQuery) -> ActivityPage:
    return service.list_activity(get_current_user_id(), query)
