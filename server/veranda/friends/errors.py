from veranda.core.errors import ApiError


class UsernameNotFoundError(ApiError):
    status_code = 404
    code = "username_not_found"


class SelfFriendRequestError(ApiError):
    status_code = 422
    code = "self_friend_request"


class AlreadyFriendsError(ApiError):
    status_code = 409
    code = "already_friends"
