"""Celery set-up. A domain package declares its tasks and its `SCHEDULE` in `tasks.py`."""

from typing import Any

from celery import Celery, Task
from celery.canvas import Signature
from flask import Flask

from veranda.core.adapters import get_adapters
from veranda.core.database import commit_transaction, run_after_commit
from veranda.core.domains import import_domain_modules


class CeleryTaskQueue:
    def enqueue(self, signature: Signature[Any], delay_seconds: float) -> None:
        signature.apply_async(countdown=delay_seconds)


def enqueue_task(signature: Signature[Any], delay_seconds: float = 0) -> None:
    """Enqueue a task, such as `send_mail.s(...)`, when the current transaction commits."""
    run_after_commit(lambda: get_adapters().task_queue.enqueue(signature, delay_seconds))


def create_celery(app: Flask, broker_url: str) -> Celery:
    class TransactionalTask(Task[..., None]):
        def __call__(self, *args: Any, **kwargs: Any) -> None:
            with app.app_context():
                self.run(*args, **kwargs)
                commit_transaction()

    celery: Celery = Celery("veranda", broker=broker_url, task_cls=TransactionalTask)
    celery.conf.update(
        task_ignore_result=True,
        # A task is redelivered when its worker dies, so every task must be safe to repeat.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        # While Redis is down, enqueueing fails at once, so that it does not delay a send's ack.
        broker_transport_options={"max_retries": 0},
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
        broker_connection_max_retries=None,
        beat_schedule={
            task.name: {"task": task.name, "schedule": interval}
            for module in import_domain_modules("tasks")
            for task, interval in getattr(module, "SCHEDULE", [])
        },
    )
    celery.set_default()
    return celery
