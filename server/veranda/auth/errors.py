from veranda.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    """Not a 401, which the app treats as the end of its auth session."""

    status_code = 403
    code = "invalid_credentials"


class PasswordLoginDisabledError(ApiError):
    status_code = 403
    code = "password_login_disabled"


class UsernameTakenError(ApiError):
    status_code = 409
    code = "username_taken"


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"


class AccountSuspendedError(ApiError):
    status_code = 403
    code = "account_suspended"
