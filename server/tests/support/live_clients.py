"""Clients for a server that runs in another process."""

from collections import defaultdict
from uuid import uuid4

import requests
import socketio

from tests.support.clients import build_sign_up_body
from veranda.notifications.devices import PUSH_NAMESPACE

TIMEOUT_SECONDS = 30


class UnpooledSession(requests.Session):
    """Reuses no connection, because gunicorn may close an idle one just as a request is sent."""

    def send(self, request, **options):
        self.close()
        return super().send(request, **options)


class LiveUser:
    """A new user with a unique username."""

    def __init__(self, base_url, root_certificate_path=None):
        self.base_url = base_url
        self.http = UnpooledSession()
        self.http.trust_env = False
        self.http.verify = root_certificate_path or True
        self.events = defaultdict(list)
        self.socket = None
        self.username = uuid4().hex
        body = build_sign_up_body(self.username)
        result = self.request("POST", "/auth/sign-up", json=body)
        self.id = result["user"]["id"]
        self.email = body["email"]
        self.access_token = result["tokens"]["accessToken"]
        self.http.headers["Authorization"] = f"Bearer {self.access_token}"

    def get_response(self, method, path, **options):
        url = f"{self.base_url}/api/v1{path}"
        return self.http.request(method, url, timeout=TIMEOUT_SECONDS, **options)

    def request(self, method, path, **options):
        response = self.get_response(method, path, **options)
        response.raise_for_status()
        return response.json() if response.content else None

    def connect_socket(self):
        self.open_socket("/", self.access_token)

    def connect_push_socket(self):
        """Replace the socket with a push connection, as the app does in the background."""
        token = str(uuid4())
        self.request("PUT", "/push-device", json={"token": token})
        self.socket.disconnect()
        self.open_socket(PUSH_NAMESPACE, token)

    def open_socket(self, namespace, token):
        self.socket = socketio.Client(reconnection=False, handle_sigint=False)
        self.socket.on("*", self.receive_event, namespace)
        self.socket.connect(
            self.base_url,
            auth={"token": token},
            namespaces=[namespace],
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )

    def receive_event(self, event_name, payload):
        self.events[event_name].append(payload)

    def emit(self, event_name, payload):
        """Return the data of an ack that the test expects to be successful."""
        ack = self.socket.call(event_name, payload, timeout=TIMEOUT_SECONDS)
        assert "data" in ack, ack
        return ack["data"]

    def send_message(self, scope_id, body="Hello", **fields):
        payload = {"scopeId": scope_id, "body": body, "clientMessageId": str(uuid4()), **fields}
        return self.emit("message.send", payload)

    def list_received_bodies(self):
        return [event["message"]["body"] for event in self.events["message.new"]]

    def post_upload(self, scope_id, content):
        path = f"/scopes/{scope_id}/attachments"
        return self.get_response("POST", path, files={"file": content}, data={"name": "notes.txt"})

    def send_attachment(self, scope_id, content):
        """Return the attachment of a stored message."""
        upload_id = self.post_upload(scope_id, content).json()["id"]
        return self.send_message(scope_id, "", attachmentIds=[upload_id])["attachments"][0]

    def download_attachment(self, attachment):
        return self.http.get(self.base_url + attachment["url"]).content

    def get_signed_url(self, scope_id, attachment):
        path = f"/scopes/{scope_id}/signed-urls?ids={attachment['id']}"
        return self.base_url + self.request("GET", path)["urls"][attachment["id"]]

    def open_dm_with_new_friend(self, partner):
        friendship = self.request("POST", "/friendships", json={"username": partner.username})
        partner.request("POST", f"/friendships/{friendship['id']}/accept")
        return self.request("POST", "/dms", json={"userId": partner.id})["id"]


class LiveCommunity:
    def __init__(self, owner, *members):
        community = owner.request("POST", "/communities", json={"name": "Ridge Trail Club"})
        self.id = community["id"]
        self.path = f"/communities/{self.id}"
        self.general_id = community["channels"][0]["id"]
        limits = {"expiry": "never", "maxUses": None}
        self.invite = owner.request("POST", f"{self.path}/invites", json=limits)
        for member in members:
            member.request("POST", f"/invites/{self.invite['code']}/redeem")
