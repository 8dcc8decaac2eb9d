from uuid import uuid4

from tests.support.clients import get_json
from veranda.notifications.devices import PUSH_NAMESPACE
from veranda.notifications.tasks import dispatch_overdue_pushes


def connect_push_socket(app, token):
    return app.extensions["socketio"].test_client(app, PUSH_NAMESPACE, auth={"token": token})


def put_setting(user, target_id, **fields):
    body = {"level": None, "isMuted": False, "mutedUntil": None, **fields}
    return user.put(f"/notification-settings/{target_id}", body)


def update_setting(user, target_id, **fields):
    return get_json(put_setting(user, target_id, **fields))


class PushClient:
    """A device that is registered for push. Reading from it first runs the pending dispatches."""

    def __init__(self, user):
        self.user = user
        self.token = str(uuid4())
        get_json(user.put("/push-device", {"token": self.token}))

    def connect(self):
        return connect_push_socket(self.user.app, self.token)

    def run_dispatch(self):
        dispatch_overdue_pushes.apply(throw=True)
        self.user.app.extensions["veranda.adapters"].task_queue.run_tasks()

    def list_pushes(self):
        self.run_dispatch()
        return get_json(self.user.get("/push-device/queue"))["items"]

    def acknowledge(self, push):
        get_json(self.user.delete(f"/push-device/queue/{push['subjectId']}/{push['pushId']}"))

    def collect(self):
        """Empty the queue as the app does. Return each subject's notification; None clears it."""
        notifications = {}
        for push in self.list_pushes():
            response = self.user.get(f"/notifications/{push['subjectId']}")
            is_cleared = response.status_code == 404
            notifications[push["subjectId"]] = None if is_cleared else get_json(response)
            self.acknowledge(push)
        return notifications

    def collect_bodies(self, scope_id):
        return [message["body"] for message in self.collect()[scope_id]["content"]["messages"]]
