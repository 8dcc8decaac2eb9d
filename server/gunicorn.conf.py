"""gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the worker count."""

from typing import Any

from gunicorn.config import Config
from gunicorn.glogging import Logger

from veranda.operations.logs import configure_logging


class JsonLogger(Logger):
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        configure_logging()


logger_class = JsonLogger
wsgi_app = "veranda.wsgi:app"
worker_class = "gevent"
# Each socket occupies one connection for as long as it is open.
worker_connections = 20_000
# The app must be imported after gevent patches the worker, or psycopg blocks the event loop.
preload_app = False
# Longer than the Caddyfile's, so that the proxy never reuses a connection as it closes.
keepalive = 3
graceful_timeout = 20
control_socket_disable = True


def post_worker_init(worker: Any) -> None:
    import gevent

    from veranda.realtime.setup import close_sockets_on_shutdown, run_heartbeat

    gevent.spawn(run_heartbeat, worker.wsgi)
    gevent.spawn(close_sockets_on_shutdown, worker.wsgi, lambda: not worker.alive)
