from apiflask import APIBlueprint

from veranda.auth.guard import get_current_user_id
from veranda.users import service
from veranda.users.schemas import CurrentUser, UserIdsQuery, UserList
from veranda.users.summaries import list_user_summaries

blueprint = APIBlueprint("users", __name__)


@blueprint.get("/users/me")
@blueprint.output(CurrentUser)
def get_current_user() -> CurrentUser:
    return CurrentUser.model_validate(service.get_user(get_current_user_id()))


@blueprint.get("/users")
@blueprint.input(UserIdsQuery, location="query", arg_name="query")
@blueprint.output(UserList)
def list_users(query: UserIdsQuery) -> UserList:
    return UserList(items=list_user_summaries(query.ids.split(",")))
