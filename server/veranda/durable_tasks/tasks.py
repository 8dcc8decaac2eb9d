import logging
from datetime import timedelta

from celery import current_app, shared_task
from celery.utils.time import get_exponential_backoff_interval
from sqlalchemy import func, select

from veranda.core.background import enqueue_task
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.durable_tasks.models import DurableTask

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 10 * 60


@shared_task
def run_next_durable_task() -> None:
    # One runs at a time, so that a slow mail server cannot occupy the whole task worker.
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(__name__)))):
        return
    row = db.session.scalar(
        select(DurableTask)
        .where(DurableTask.due_at <= get_utc_now())
        .order_by(DurableTask.due_at, DurableTask.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if row:
        attempt_task(row)
        enqueue_task(run_next_durable_task.s())


def attempt_task(row: DurableTask) -> None:
    """Run the task and delete `row`. After a failure, keep it for the task's `max_retries`."""
    task = current_app.tasks[row.name]
    try:
        with db.session.begin_nested():
            task.run(*row.arguments)
    except Exception:
        if task.max_retries is None or row.retry_count < task.max_retries:
            logger.warning("task %s failed and will be retried", row.name, exc_info=True)
            schedule_retry(row)
            return
        logger.exception("task %s failed after %d retries", row.name, row.retry_count)
    db.session.delete(row)


def schedule_retry(row: DurableTask) -> None:
    delay_seconds = get_exponential_backoff_interval(
        FIRST_RETRY_DELAY_SECONDS, row.retry_count, MAX_RETRY_DELAY_SECONDS
    )
    row.due_at = get_utc_now() + timedelta(seconds=delay_seconds)
    row.retry_count += 1


SCHEDULE = [(run_next_durable_task, timedelta(seconds=10))]
