from veranda.core.errors import ApiError


class CallsDisabledError(ApiError):
    """The server is configured without a relay."""

    status_code = 403
    code = "calls_disabled"


class RelayUnavailableError(ApiError):
    """The relay does not respond, or has lost the session."""

    status_code = 503
    code = "relay_unavailable"


class RelayRefusedError(ApiError):
    """The relay rejected one request, such as an offer with malformed SDP."""

    status_code = 409
    code = "relay_refused"
