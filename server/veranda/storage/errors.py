from veranda.core.errors import ApiError


class FileTooLargeError(ApiError):
    status_code = 413
    code = "file_too_large"


class StorageUnavailableError(ApiError):
    status_code = 503
    code = "storage_unavailable"


class RangeNotSatisfiableError(ApiError):
    status_code = 416
    code = "range_not_satisfiable"
