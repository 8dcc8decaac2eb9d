"""Hooks into the Celery worker's life cycle."""

import logging
from threading import Thread
from typing import Any

from celery import current_app, signals
from celery.beat import Scheduler, Service

logger = logging.getLogger(__name__)


def connect_worker_signals() -> None:
    signals.setup_logging.connect(keep_logging_configuration)
    signals.worker_ready.connect(enqueue_periodic_tasks)
    signals.worker_ready.connect(start_scheduler)
    signals.task_retry.connect(log_retry)


def keep_logging_configuration(**_details: object) -> None:
    """Celery replaces the log handlers unless `setup_logging` has a receiver."""


def enqueue_periodic_tasks(**_details: object) -> None:
    """Resume the work of a worker that was killed, without waiting for the schedule."""
    for entry in current_app.conf.beat_schedule.values():
        current_app.send_task(entry["task"])


def start_scheduler(**_details: object) -> None:
    """Run beat as a thread: `--beat` forks a process, which takes another 32 MiB.

    With several workers each runs the schedule, which is safe because every task may repeat.
    """
    # The default scheduler writes to the working directory, which is read-only in the image.
    service = Service(current_app, scheduler_cls=Scheduler)
    Thread(target=service.start, name="beat", daemon=True).start()


def log_retry(sender: Any, reason: Any, **_details: object) -> None:
    logger.warning("task %s failed and will be retried", sender.name, exc_info=reason.exc)
