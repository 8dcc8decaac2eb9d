from threading import Lock
from typing import Any

from sqlalchemy import PoolProxiedConnection, QueuePool
from sqlalchemy.exc import TimeoutError as PoolTimeoutError


class FairQueuePool(QueuePool):
    """Serves checkouts in the order of their arrival.

    `QueuePool` lets a new checkout take a returned connection before a waiting one resumes. During
    a mass reconnect, handshakes would then starve every other request until it times out.
    """

    def __init__(self, *arguments: Any, **options: Any) -> None:
        super().__init__(*arguments, **options)
        self.mutex = Lock()
        # Held by the newest checkout until it has a connection or fails.
        self.newest_checkout_lock = Lock()

    def connect(self) -> PoolProxiedConnection:
        own_lock = Lock()
        with own_lock:
            with self.mutex:
                previous_lock, self.newest_checkout_lock = self.newest_checkout_lock, own_lock
            if not previous_lock.acquire(timeout=self.timeout()):
                raise PoolTimeoutError(f"no pooled connection was free for {self.timeout()} s")
            return super().connect()
