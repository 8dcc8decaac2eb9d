from veranda.core.errors import ApiError


class InvalidInviteError(ApiError):
    """The invite is unknown, revoked, expired or exhausted, or the user is banned."""

    status_code = 404
    code = "invalid_invite"

    def __init__(self) -> None:
        super().__init__("Invite is invalid or expired")


class InviteLimitTooLowError(ApiError):
    status_code = 409
    code = "invite_limit_too_low"
