"""gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the worker count."""

from contextlib import suppress
from typing import Any

import gevent
from gunicorn.config import Config
from gunicorn.glogging import Logger
from gunicorn.http import Request

from veranda.operations.logs import configure_logging

DISCARD_STEP_BYTES = 64 * 2**10
# More than the largest upload, so that its sender can still read the refusal.
MAX_DISCARDED_BYTES = 32 * 2**20


class JsonLogger(Logger):
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        configure_logging()


logger_class = JsonLogger
wsgi_app = "veranda.wsgi:app"
worker_class = "gevent"
# Each socket occupies one connection for as long as it is open.
worker_connections = 20_000
# Holds the clients of a mass reconnect. The kernel limits it to net.core.somaxconn.
backlog = 8192
# The app must be imported after gevent patches the worker, or psycopg blocks the event loop.
preload_app = False
# Longer than the Caddyfile's, so that the proxy never reuses a connection as it closes.
keepalive = 3
graceful_timeout = 20
control_socket_disable = True


def post_worker_init(worker: Any) -> None:
    from veranda.realtime.setup import close_sockets_on_shutdown, run_heartbeat

    gevent.spawn(run_heartbeat, worker.wsgi)
    gevent.spawn(close_sockets_on_shutdown, worker.wsgi, lambda: not worker.alive)


def post_request(_worker: Any, request: Request, environ: dict[str, Any]) -> None:
    if "CONTENT_LENGTH" in environ or "HTTP_TRANSFER_ENCODING" in environ:
        discard_unread_body(request)


def discard_unread_body(request: Request) -> None:
    """gunicorn itself would read a refused body of any size, and block the event loop meanwhile."""
    with suppress(OSError), gevent.Timeout(keepalive, exception=False):
        for _ in range(MAX_DISCARDED_BYTES // DISCARD_STEP_BYTES):
            if not request.body.read(DISCARD_STEP_BYTES):
                return
            gevent.sleep(0)
    request.force_close()
