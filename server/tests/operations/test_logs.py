import json
import logging

import pytest
from sqlalchemy import Integer, cast, literal, select
from sqlalchemy.exc import DataError

from veranda.core.database import db
from veranda.operations.logs import JsonFormatter


def format_record(message, exception=None):
    exc_info = exception and (type(exception), exception, exception.__traceback__)
    return JsonFormatter().format(logging.makeLogRecord({"msg": message, "exc_info": exc_info}))


def test_database_error_is_logged_without_the_text_that_it_quotes(app):
    with app.app_context(), pytest.raises(DataError, match="private words") as error:
        db.session.execute(select(cast(literal("private words"), Integer)))

    line = format_record(f"task raised {error.value!r}", error.value)

    assert "private words" not in line
    assert "psycopg.errors.InvalidTextRepresentation" in line


def test_system_error_keeps_its_message():
    line = format_record("storage failed", OSError("No space left on device"))

    assert json.loads(line)["exceptions"][0]["message"] == "No space left on device"


def test_query_string_is_removed():
    line = format_record("Error handling request GET /api/v1/signed-attachment?token=secret")

    assert json.loads(line)["message"] == "Error handling request GET /api/v1/signed-attachment"
