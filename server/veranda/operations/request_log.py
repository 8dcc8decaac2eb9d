import logging
import time

from flask import Flask, Response, g, request, request_finished, request_started

logger = logging.getLogger(__name__)


def init_request_log(app: Flask) -> None:
    if logger.isEnabledFor(logging.INFO):
        request_started.connect(record_start_time, app)
        request_finished.connect(log_request, app)


def record_start_time(_app: Flask) -> None:
    g.request_start_time = time.perf_counter()


def log_request(_app: Flask, response: Response) -> None:
    if request.blueprint == "health" and response.status_code == 200:
        return
    fields = {
        "method": request.method,
        # The path itself can hold an invite code or a picture token.
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.request_start_time) * 1000, 1),
        "clientAddress": request.remote_addr,
    }
    logger.info("request", extra={"fields": fields})
