from uuid import uuid4

from veranda.core.urls import API_PREFIX

PASSWORD = "correct horse battery"


def build_sign_up_body(username, **overrides):
    return {
        "username": username,
        "displayName": username.title(),
        "email": f"{username}@example.org",
        "password": PASSWORD,
        **overrides,
    }


def get_json(response):
    """Return the body of a response that the test expects to be successful."""
    assert response.status_code < 400, response.text
    return response.json if response.data else None


def get_error(response):
    return response.status_code, response.json["code"]


class ApiClient:
    """Calls routes by their path below /api/v1."""

    def __init__(self, app, access_token=None):
        self.app = app
        self.access_token = access_token

    def request(self, method, path, headers=None, **options):
        authorization = (
            {"Authorization": f"Bearer {self.access_token}"} if self.access_token else {}
        )
        return self.app.test_client().open(
            API_PREFIX + path, method=method, headers=authorization | (headers or {}), **options
        )

    def get(self, path, **query):
        return self.request("GET", path, query_string=query or None)

    def post(self, path, body=None):
        return self.request("POST", path, json=body)

    def put(self, path, body=None):
        return self.request("PUT", path, json=body)

    def patch(self, path, body=None):
        return self.request("PATCH", path, json=body)

    def delete(self, path, body=None):
        return self.request("DELETE", path, json=body)


class SocketClient:
    def __init__(self, app, auth):
        self.client = app.extensions["socketio"].test_client(app, auth=auth)

    def is_connected(self):
        return self.client.is_connected()

    def disconnect(self):
        self.client.disconnect()

    def emit(self, event_name, payload):
        """Return the ack."""
        return self.client.emit(event_name, payload, callback=True)

    def get_events(self, event_name):
        """Return the payloads received so far under `event_name`."""
        return [event["args"][0] for event in self.client.queue if event["name"] == event_name]

    def clear_events(self):
        self.client.queue.clear()


class UserClient(ApiClient):
    """One signed-in device."""

    def __init__(self, app, sign_in_result):
        super().__init__(app, sign_in_result["tokens"]["accessToken"])
        self.refresh_token = sign_in_result["tokens"]["refreshToken"]
        self.id = sign_in_result["user"]["id"]
        self.username = sign_in_result["user"]["username"]
        self.email = sign_in_result["user"]["email"]
        self.socket = None

    @classmethod
    def sign_up(cls, app, username):
        body = build_sign_up_body(username)
        return cls(app, get_json(ApiClient(app).post("/auth/sign-up", body)))

    def sign_in_on_new_device(self):
        body = {"email": self.email, "password": PASSWORD}
        return UserClient(self.app, get_json(ApiClient(self.app).post("/auth/sign-in", body)))

    def connect_socket(self):
        self.socket = SocketClient(self.app, {"token": self.access_token})
        return self.socket

    def emit(self, event_name, payload):
        return (self.socket or self.connect_socket()).emit(event_name, payload)

    def emit_message(self, scope_id, body="Hello", **fields):
        """Return the ack of `message.send`."""
        payload = {"scopeId": scope_id, "body": body, "clientMessageId": str(uuid4()), **fields}
        return self.emit("message.send", payload)

    def send_message(self, scope_id, body="Hello", **fields):
        """Return the stored message."""
        ack = self.emit_message(scope_id, body, **fields)
        assert "data" in ack, ack
        return ack["data"]

    def list_messages(self, scope_id, **query):
        return get_json(self.get(f"/scopes/{scope_id}/messages", **query))["messages"]

    def list_bodies(self, scope_id, **query):
        return [message["body"] for message in self.list_messages(scope_id, **query)]

    def get_scope_state(self, scope_id):
        scopes = get_json(self.get("/sync"))["scopes"]
        return next((state for state in scopes if state["scopeId"] == scope_id), None)
