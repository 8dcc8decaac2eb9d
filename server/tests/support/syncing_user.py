import json
import time
from contextlib import closing, suppress
from threading import Thread

from websocket import WebSocketException, WebSocketTimeoutException

from tests.support.live_clients import LiveUser
from tests.support.raw_sockets import (
    ACK_PREFIX,
    EVENT_PREFIX,
    encode_event,
    open_websocket,
    receive_packet,
)

INTERVAL_SECONDS = 0.3


class SyncingUser(LiveUser):
    """Sends continually, and recovers as the app does, but without the app's periodic sync.

    It reconnects, repeats an unacknowledged send with the same id, and fetches the changes after
    each connection, each gap in the revisions and each `events.missed`.
    """

    def start(self, scope_id):
        self.scope_id = scope_id
        self.acknowledged_bodies = []
        self.bodies_by_revision = {}
        self.pending_body = None
        self.is_sending = True
        self.is_running = True
        self.thread = Thread(target=self.run, daemon=True)
        self.thread.start()

    def run(self):
        while self.is_running:
            with (
                suppress(OSError, WebSocketException),
                closing(open_websocket(self.base_url, self.access_token)) as connection,
            ):
                self.exchange_packets(connection)
            time.sleep(INTERVAL_SECONDS)

    def exchange_packets(self, connection):
        connection.settimeout(INTERVAL_SECONDS)
        self.next_send_time = 0
        self.fetch_changes()
        while self.is_running:
            if (self.is_sending or self.pending_body) and time.monotonic() >= self.next_send_time:
                self.send_next_message(connection)
            with suppress(WebSocketTimeoutException):
                packet = receive_packet(connection)
                if packet.startswith(ACK_PREFIX):
                    self.receive_ack(*json.loads(packet.removeprefix(ACK_PREFIX)))
                elif packet.startswith(EVENT_PREFIX):
                    self.receive_event(*json.loads(packet.removeprefix(EVENT_PREFIX)))

    def send_next_message(self, connection):
        body = self.pending_body = f"{self.id}-{len(self.acknowledged_bodies)}"
        payload = {"scopeId": self.scope_id, "clientMessageId": body, "body": body}
        self.next_send_time = float("inf")
        connection.send(encode_event("message.send", payload))

    def receive_ack(self, ack):
        if "data" in ack:
            self.store_message(ack["data"])
            self.acknowledged_bodies.append(self.pending_body)
            self.pending_body = None
            self.next_send_time = time.monotonic() + INTERVAL_SECONDS
        else:
            # An error without this field could fail the message in the app, so it ends the thread.
            self.next_send_time = time.monotonic() + ack["error"]["retryAfterSeconds"]

    def receive_event(self, event_name, payload):
        if event_name == "message.new":
            self.store_message(payload["message"])
            # A worker that is killed between commit and emit leaves a gap.
            if len(self.bodies_by_revision) < max(self.bodies_by_revision):
                self.fetch_changes()
        elif event_name == "events.missed":
            self.fetch_changes()

    def store_message(self, message):
        self.bodies_by_revision[message["revision"]] = message["body"]

    def fetch_changes(self):
        revision = 0
        while revision + 1 in self.bodies_by_revision:
            revision += 1
        changes = self.request("GET", f"/scopes/{self.scope_id}/changes?sinceRevision={revision}")
        for message in changes["messages"]:
            self.store_message(message)
        if changes["hasMore"]:
            self.fetch_changes()
