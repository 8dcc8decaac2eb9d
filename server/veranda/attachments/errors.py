from veranda.core.errors import ApiError


class StorageQuotaExceededError(ApiError):
    status_code = 409
    code = "storage_quota_exceeded"


class UploadExpiredError(ApiError):
    """An attachment id is not an unsent upload of this author in this scope."""

    status_code = 409
    code = "upload_expired"
