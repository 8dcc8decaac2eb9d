"""Errors that reach clients. A domain package declares its own subclasses in `errors.py`."""

from typing import ClassVar

from veranda.core.schemas import Schema


class ErrorBody(Schema):
    code: str
    message: str
    field_errors: dict[str, list[str]] | None = None
    retry_after_seconds: int | None = None


class ApiError(Exception):
    """A refusal. The app maps `code` to user text; `message` is for programmers."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(
        self,
        message: str,
        *,
        field_errors: dict[str, list[str]] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorBody(
            code=self.code,
            message=message,
            field_errors=field_errors,
            retry_after_seconds=retry_after_seconds,
        )


class BadRequestError(ApiError):
    status_code = 400
    code = "bad_request"


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    """The resource does not exist, or the user may not see it."""

    status_code = 404
    code = "not_found"


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class ValidationFailedError(ApiError):
    status_code = 422
    code = "validation_failed"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
