from veranda.core.errors import ApiError


class HostedLoginExpiredError(ApiError):
    status_code = 403
    code = "hosted_login_expired"


class ProviderError(Exception):
    """The provider is unreachable, refused the sign-in or sent an invalid response."""
