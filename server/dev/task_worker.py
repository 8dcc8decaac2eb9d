"""Stands in for the Celery worker and its schedule."""

from datetime import timedelta
from typing import Any

import gevent
from celery import Celery, Task
from celery.canvas import Signature


class InProcessTaskQueue:
    def enqueue(self, signature: "Signature[Any]", delay_seconds: float) -> None:
        gevent.spawn_later(delay_seconds, signature.apply)


def start_schedule(celery: Celery) -> None:
    for entry in celery.conf.beat_schedule.values():
        gevent.spawn(repeat_task, celery.tasks[entry["task"]], entry["schedule"])


def repeat_task(task: "Task[..., Any]", interval: timedelta) -> None:
    while True:
        task.apply()
        gevent.sleep(interval.total_seconds())
