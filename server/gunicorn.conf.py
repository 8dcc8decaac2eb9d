"""gunicorn reads this file from its working directory.

The master process loads the app once, then forks the web workers and one task worker. They share
its memory, which is about 100 MiB. Loading the app must open no connection and start no greenlet.
"""

import gc

from gevent import monkey

# Before any other import, or psycopg blocks the event loop.
monkey.patch_all()
# Until `prepare_shared_memory`. Workers would fill the freed gaps, and so copy the shared pages.
gc.disable()

from veranda.operations import gunicorn_hooks
from veranda.wsgi import settings

wsgi_app = "veranda.wsgi:app"
preload_app = True
workers = settings.web_concurrency + 1
# With one shared socket, one worker accepts nearly every connection.
reuse_port = settings.web_concurrency > 1
worker_class = "veranda.operations.gunicorn_worker.Worker"
# Each socket occupies one connection for as long as it is open.
worker_connections = 20_000
# Holds the clients of a mass reconnect. The kernel limits it to net.core.somaxconn.
backlog = 8192
# Longer than the Caddyfile's, so that the proxy never reuses a connection as it closes.
keepalive = 3
graceful_timeout = 20
control_socket_disable = True

logger_class = gunicorn_hooks.JsonLogger
when_ready = on_reload = gunicorn_hooks.prepare_shared_memory
pre_fork = gunicorn_hooks.assign_role
post_fork = gunicorn_hooks.renew_host_id
post_request = gunicorn_hooks.discard_unread_body
