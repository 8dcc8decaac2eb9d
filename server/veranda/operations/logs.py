"""Writes each log record as one line of JSON, without message text, tokens or signed URLs."""

import json
import logging
import re
import traceback
from datetime import UTC, datetime

QUERY_STRING = re.compile(r"\?\S+=\S*")
# Any other exception's message can quote its input, such as a row that violates a constraint.
CONNECTION_ERROR_NAME = re.compile("ClientError|OperationalError|.*(Connection|Timeout)Error")


class JsonFormatter(logging.Formatter):
    """Adds the items of `extra={"fields": {...}}` to the line."""

    def format(self, record: logging.LogRecord) -> str:
        exceptions = list_exception_chain(record.exc_info[1] if record.exc_info else None)
        message = record.getMessage()
        if exceptions:
            # Celery repeats the exception in its message.
            message = message.replace(repr(exceptions[0]), type(exceptions[0]).__name__)
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": remove_query_strings(message),
            **getattr(record, "fields", {}),
        }
        if exceptions:
            entry["exceptions"] = [describe_exception(exception) for exception in exceptions]
        return json.dumps(entry)


def list_exception_chain(exception: BaseException | None) -> list[BaseException]:
    chain: list[BaseException] = []
    while exception is not None and exception not in chain:
        chain.append(exception)
        exception = exception.__cause__ if exception.__suppress_context__ else exception.__context__
    return chain


def describe_exception(exception: BaseException) -> dict[str, object]:
    class_name = type(exception).__name__
    is_message_safe = isinstance(exception, OSError) or CONNECTION_ERROR_NAME.fullmatch(class_name)
    return {
        "type": f"{type(exception).__module__}.{class_name}",
        "message": (
            remove_query_strings(str(exception).partition("\n")[0]) if is_message_safe else None
        ),
        "stack": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(exception.__traceback__)
        ],
    }


def remove_query_strings(text: str) -> str:
    return QUERY_STRING.sub("", text)


def create_log_handler() -> logging.Handler:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    return handler


def configure_logging(level: str) -> None:
    """Log the server's records from `level` up, and libraries' warnings, to standard error."""
    logging.basicConfig(handlers=[create_log_handler()], level=logging.WARNING, force=True)
    logging.captureWarnings(capture=True)
    logging.getLogger("veranda").setLevel(level)
