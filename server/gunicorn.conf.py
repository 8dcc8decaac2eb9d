"""gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the worker count."""

from typing import Any

wsgi_app = "veranda.wsgi:app"
worker_class = "gevent"
# Each socket occupies one connection for as long as it is open.
worker_connections = 20_000
# The app must be imported after gevent patches the worker, or psycopg blocks the event loop.
preload_app = False


def post_worker_init(worker: Any) -> None:
    import gevent

    from veranda.realtime.setup import run_heartbeat

    gevent.spawn(run_heartbeat, worker.wsgi)
