"""The logger and the server hooks that gunicorn.conf.py names."""

import gc
from contextlib import suppress
from uuid import uuid4
from wsgiref.types import WSGIEnvironment

import gevent
from gunicorn.arbiter import Arbiter
from gunicorn.config import Config
from gunicorn.glogging import Logger
from gunicorn.http import Request
from sqlalchemy.orm import configure_mappers

from veranda.core.adapters import get_adapters
from veranda.operations.gunicorn_worker import Worker
from veranda.operations.logs import create_log_handler

DISCARD_STEP_BYTES = 64 * 2**10
# More than the largest upload, so that its sender can still read the refusal.
MAX_DISCARDED_BYTES = 32 * 2**20


class JsonLogger(Logger):
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        self.error_log.handlers = [create_log_handler()]


def prepare_shared_memory(_arbiter: Arbiter) -> None:
    configure_mappers()
    # A collection writes to each object that it visits, which would copy the shared pages. It also
    # blocks the event loop for less time when it skips these objects.
    gc.freeze()
    gc.enable()


def assign_role(arbiter: Arbiter, worker: Worker) -> None:
    """Make the new `worker` the task worker if there is none, as after that one died."""
    worker.is_task_worker = not any(other.is_task_worker for other in arbiter.WORKERS.values())


def renew_host_id(arbiter: Arbiter, _worker: Worker) -> None:
    """A Socket.IO manager ignores the events in Redis that carry its own `host_id`."""
    with arbiter.app.wsgi().app_context():
        get_adapters().socket_manager.host_id = uuid4().hex


def discard_unread_body(worker: Worker, request: Request, environ: WSGIEnvironment) -> None:
    """gunicorn itself would read a refused body of any size, and block the event loop meanwhile."""
    if "CONTENT_LENGTH" not in environ and "HTTP_TRANSFER_ENCODING" not in environ:
        return
    with suppress(OSError), gevent.Timeout(worker.cfg.keepalive, exception=False):
        for _ in range(MAX_DISCARDED_BYTES // DISCARD_STEP_BYTES):
            if not request.body.read(DISCARD_STEP_BYTES):
                return
            gevent.sleep(0)
    request.force_close()
