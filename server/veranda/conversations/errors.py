from veranda.core.errors import ApiError


class GroupFullError(ApiError):
    status_code = 409
    code = "group_full"


class NotAFriendError(ApiError):
    status_code = 403
    code = "not_a_friend"


class GroupInvitationRefusedError(ApiError):
    status_code = 403
    code = "group_invitation_refused"
