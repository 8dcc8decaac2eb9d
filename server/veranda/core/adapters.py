from dataclasses import dataclass
from typing import Any, Protocol

from celery.canvas import Signature
from flask import current_app
from limits.strategies import RateLimiter
from socketio import Manager

from veranda.mail.mailer import Mailer
from veranda.storage.file_store import FileStore


class TaskQueue(Protocol):
    def enqueue(self, signature: Signature[Any], delay_seconds: float) -> None: ...


@dataclass(frozen=True)
class Adapters:
    """External services, which the entry point passes to `create_app`."""

    task_queue: TaskQueue
    rate_limiter: RateLimiter
    socket_manager: Manager
    file_store: FileStore
    mailer: Mailer | None


def get_adapters() -> Adapters:
    adapters: Adapters = current_app.extensions["veranda.adapters"]
    return adapters
