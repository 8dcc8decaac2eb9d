"""Clients for a server that runs in another process."""

from collections import defaultdict
from uuid import uuid4

import requests
import socketio

from tests.support.clients import build_sign_up_body

TIMEOUT_SECONDS = 30


class LiveUser:
    """A new user with a unique username."""

    def __init__(self, base_url):
        self.base_url = base_url
        self.http = requests.Session()
        self.events = defaultdict(list)
        self.socket = socketio.Client(reconnection=False)
        self.socket.on("*", lambda event_name, payload: self.events[event_name].append(payload))
        self.username = uuid4().hex
        result = self.request("POST", "/auth/sign-up", json=build_sign_up_body(self.username))
        self.id = result["user"]["id"]
        self.access_token = result["tokens"]["accessToken"]
        self.http.headers["Authorization"] = f"Bearer {self.access_token}"

    def request(self, method, path, **options):
        url = f"{self.base_url}/api/v1{path}"
        response = self.http.request(method, url, timeout=TIMEOUT_SECONDS, **options)
        response.raise_for_status()
        return response.json() if response.content else None

    def connect_socket(self):
        self.socket.connect(
            self.base_url,
            auth={"token": self.access_token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )

    def open_dm_with_new_friend(self, partner):
        friendship = self.request("POST", "/friendships", json={"username": partner.username})
        partner.request("POST", f"/friendships/{friendship['id']}/accept")
        return self.request("POST", "/dms", json={"userId": partner.id})["id"]
