from veranda.core.errors import ApiError


class MessageDeletedError(ApiError):
    status_code = 409
    code = "message_deleted"


class TooManyReactionsError(ApiError):
    status_code = 409
    code = "too_many_reactions"


class ReactionsFullError(ApiError):
    status_code = 409
    code = "reactions_full"


class SlowModeError(ApiError):
    status_code = 429
    code = "slow_mode"
