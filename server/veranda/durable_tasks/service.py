from datetime import timedelta
from typing import Any

from celery.canvas import Signature

from veranda.core.background import enqueue_task
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.durable_tasks.models import DurableTask
from veranda.durable_tasks.tasks import run_next_durable_task


def enqueue_durable_task(signature: Signature[Any]) -> None:
    """Like `enqueue_task`, for work that no periodic task would find if Redis lost it."""
    schedule_durable_task(signature, timedelta())
    enqueue_task(run_next_durable_task.s())


def schedule_durable_task(signature: Signature[Any], delay: timedelta) -> DurableTask:
    """Store `signature`, whose arguments must be positional. Deleting the row cancels it."""
    row = DurableTask(name=signature.task, arguments=signature.args, due_at=get_utc_now() + delay)
    db.session.add(row)
    return row
