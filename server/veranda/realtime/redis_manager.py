import logging
import time
from collections.abc import Iterator

from pydantic_core import from_json
from redis import Redis, RedisError
from socketio import RedisManager

from veranda.realtime.events import EventsMissedEvent
from veranda.realtime.room_manager import IndexedRoomManager

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1


class RecoveringRedisManager(RedisManager, IndexedRoomManager):  # type: ignore[misc]  # Socket.IO has no types.
    """Tells this worker's clients when it may have missed events from other processes."""

    def __init__(self, url: str) -> None:
        # One connection keeps this process's events in order.
        super().__init__(url, redis_options={"single_connection_client": True})

    def _listen(self) -> Iterator[object]:
        while True:
            try:
                yield from self.receive_messages()
            except RedisError as error:
                logger.warning("Redis subscription failed: %s", error)
                time.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def receive_messages(self) -> Iterator[object]:
        with Redis.from_url(self.redis_url) as client, client.pubsub() as subscription:
            subscription.subscribe(self.channel)
            for message in subscription.listen():
                if message["type"] == "message":
                    yield from_json(message["data"])
                elif message["type"] == "subscribe":
                    # Redis does not keep what was published before this moment.
                    self.emit_events_missed()

    def emit_events_missed(self) -> None:
        for namespace in list(self.get_namespaces()):
            self.emit(EventsMissedEvent.event_name, {}, namespace, ignore_queue=True)
