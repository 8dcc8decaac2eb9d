"""Runs the Celery worker and its schedule."""

import gevent
from celery import current_app, signals
from celery.apps.worker import Worker
from celery.beat import Scheduler, Service
from flask import Flask
from gevent.event import Event
from sqlalchemy import QueuePool

from veranda.core.database import db

CONCURRENT_TASK_COUNT = 4
# Shorter than the interval of the most frequent periodic task.
POOL_IDLE_TIMEOUT_SECONDS = 2


def run_task_worker(app: Flask) -> None:
    """Return after SIGTERM, once the running tasks have finished."""
    signals.setup_logging.connect(keep_logging_configuration)
    signals.worker_ready.connect(enqueue_periodic_tasks)
    signals.worker_ready.connect(start_scheduler)
    gevent.spawn(trim_connection_pool_forever, app)
    worker = Worker(
        app=app.extensions["celery"],
        pool_cls="gevent",
        concurrency=CONCURRENT_TASK_COUNT,
        quiet=True,
        without_gossip=True,
        without_heartbeat=True,
        without_mingle=True,
    )
    worker.start()


def keep_logging_configuration(**_details: object) -> None:
    """Celery replaces the log handlers unless `setup_logging` has a receiver."""


def enqueue_periodic_tasks(**_details: object) -> None:
    """Resume the work of a worker that was killed, without waiting for the schedule."""
    for entry in current_app.conf.beat_schedule.values():
        current_app.send_task(entry["task"])


def start_scheduler(**_details: object) -> None:
    """With several machines each runs the schedule, which is safe because every task may repeat."""
    # The default scheduler writes to the working directory, which is read-only in the image.
    gevent.spawn(Service(current_app, scheduler_cls=Scheduler).start)


def trim_connection_pool_forever(app: Flask) -> None:
    """Close the connections that a burst of tasks opened. Each takes 3 MiB in PostgreSQL."""
    with app.app_context():
        engine = db.engine
    task_finished = Event()
    signals.task_postrun.connect(lambda **_details: task_finished.set(), weak=False)
    while True:
        while task_finished.wait(POOL_IDLE_TIMEOUT_SECONDS):
            task_finished.clear()
        pool = engine.pool
        if isinstance(pool, QueuePool) and pool.checkedin() > 1 and pool.checkedout() == 0:
            engine.dispose()
