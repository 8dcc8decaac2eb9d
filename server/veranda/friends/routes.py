from apiflask import APIBlueprint, EmptySchema

from veranda.auth.guard import get_current_user_id
from veranda.core.pagination import PageQuery
from veranda.friends import service
from veranda.friends.schemas import FriendRequest, FriendshipPage, FriendshipSchema

blueprint = APIBlueprint("friends", __name__)


@blueprint.get("/friendships")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(FriendshipPage)
def list_friendships(query: PageQuery) -> FriendshipPage:
    return service.list_friendships(get_current_user_id(), query)


@blueprint.post("/friendships")
@blueprint.input(FriendRequest, arg_name="body")
@blueprint.output(FriendshipSchema, status_code=201)
def send_friend_request(body: FriendRequest) -> FriendshipSchema:
    return service.send_friend_request(get_current_user_id(), body.username)


@blueprint.post("/friendships/<id:friendship_id>/accept")
@blueprint.output(FriendshipSchema)
def accept_friend_request(friendship_id: str) -> FriendshipSchema:
    return service.accept_friend_request(get_current_user_id(), friendship_id)


@blueprint.delete("/friendships/<id:friendship_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_friendship(friendship_id: str) -> str:
    service.delete_friendship(get_current_user_id(), friendship_id)
    return ""
