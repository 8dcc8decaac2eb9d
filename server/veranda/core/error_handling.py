"""Converts every exception to the one error format, for HTTP and socket events alike."""

import logging

import sqlalchemy.exc
from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from pydantic import ValidationError
from werkzeug.exceptions import HTTPException

from veranda.core import errors
from veranda.core.database import rollback_transaction

logger = logging.getLogger(__name__)

DATABASE_RETRY_AFTER_SECONDS = 2
ERROR_CLASS_BY_STATUS: dict[int | None, type[errors.ApiError]] = {
    404: errors.NotFoundError,
    405: errors.MethodNotAllowedError,
    413: errors.PayloadTooLargeError,
}


def convert_exception(exception: Exception) -> errors.ApiError:
    match exception:
        case errors.ApiError():
            return exception
        case ValidationError():
            field_errors = {
                ".".join(map(str, detail["loc"])): [detail["msg"]] for detail in exception.errors()
            }
            return errors.ValidationFailedError("payload is invalid", field_errors=field_errors)
        case HTTPError(detail=dict() as errors_by_location):
            (field_errors,) = errors_by_location.values()
            return errors.ValidationFailedError("request is invalid", field_errors=field_errors)
        case HTTPException():
            return ERROR_CLASS_BY_STATUS.get(exception.code, errors.BadRequestError)(exception.name)
        case sqlalchemy.exc.OperationalError() | sqlalchemy.exc.TimeoutError():
            logger.error("database is unavailable", exc_info=exception)
            return errors.ServiceUnavailableError(
                "database is unavailable", retry_after_seconds=DATABASE_RETRY_AFTER_SECONDS
            )
        case _:
            logger.error("unhandled exception", exc_info=exception)
            return errors.InternalError("internal server error")


def create_error_response(exception: Exception) -> Response:
    rollback_transaction()
    error = convert_exception(exception)
    response = jsonify(error.body.model_dump(exclude_none=True))
    response.status_code = error.status_code
    response.retry_after = error.body.retry_after_seconds
    return response


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(HTTPError, create_error_response)
    app.register_error_handler(Exception, create_error_response)
