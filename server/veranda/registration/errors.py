from veranda.core.errors import ApiError


class RegistrationClosedError(ApiError):
    """The registration mode requires a code, and the request has none."""

    status_code = 403
    code = "registration_closed"


class InvalidRegistrationCodeError(ApiError):
    status_code = 403
    code = "invalid_registration_code"
