from veranda.core.errors import ApiError


class MissingPermissionError(ApiError):
    status_code = 403
    code = "missing_permission"


class TimedOutError(ApiError):
    status_code = 403
    code = "timed_out"
