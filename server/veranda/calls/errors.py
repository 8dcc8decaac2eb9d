from veranda.core.errors import ApiError


class CallEndedError(ApiError):
    """The call is over, or the device is no longer a participant."""

    status_code = 404
    code = "call_ended"


class CallFullError(ApiError):
    status_code = 409
    code = "call_full"
