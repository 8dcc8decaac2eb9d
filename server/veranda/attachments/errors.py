from veranda.core.errors import ApiError


class StorageQuotaExceededError(ApiError):
    status_code = 409
    code = "storage_quota_exceeded"


class UploadExpiredError(ApiError):
    """An attachment id is not an unsent upload of this author in this scope."""

    status_code = 409
    code = "upload_expired"


class DamagedRecordingError(ApiError):
    """A video or audio file is too damaged for its location to be removed."""

    status_code = 422
    code = "damaged_recording"
