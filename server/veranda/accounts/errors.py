from veranda.core.errors import ApiError


class WrongPasswordError(ApiError):
    """Not a 401, which the app treats as the end of its auth session."""

    status_code = 403
    code = "wrong_password"


class InvalidMailedCodeError(ApiError):
    status_code = 403
    code = "invalid_mailed_code"


class MailUnavailableError(ApiError):
    status_code = 409
    code = "mail_unavailable"
