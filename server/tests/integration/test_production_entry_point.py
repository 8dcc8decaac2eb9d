import subprocess
import sys
from contextlib import closing

import websocket
from sqlalchemy import update

from tests.support.processes import wait_until
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.realtime.models import Connection
from veranda.realtime.setup import MAX_FRAME_BYTES


def test_start_without_a_secret_key_is_refused(production_environment):
    result = subprocess.run(
        [sys.executable, "-c", "import veranda.wsgi"],
        env=production_environment | {"SECRET_KEY": ""},
        capture_output=True,
        text=True,
    )

    assert result.returncode == 1
    assert "SECRET_KEY" in result.stderr


def test_unacknowledged_sends_are_delivered_in_order(create_live_user):
    sender, recipient = create_live_user(), create_live_user()
    dm_id = sender.open_dm_with_new_friend(recipient)
    bodies = [str(index) for index in range(50)]

    for body in bodies:
        sender.socket.emit(
            "message.send", {"scopeId": dm_id, "clientMessageId": body, "body": body}
        )
    wait_until(lambda: len(recipient.events["message.new"]) == len(bodies))

    messages = recipient.request("GET", f"/scopes/{dm_id}/messages")["messages"]
    assert [message["body"] for message in messages] == bodies


def test_oversized_frame_closes_the_socket(create_live_user):
    user = create_live_user()

    user.socket.emit("message.send", {"body": "a" * MAX_FRAME_BYTES})

    assert wait_until(lambda: not user.socket.connected)


def test_websocket_compression_is_declined(base_url):
    url = base_url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket"
    header = ["Sec-WebSocket-Extensions: permessage-deflate"]

    with closing(websocket.create_connection(url, header=header)) as connection:
        assert "sec-websocket-extensions" not in connection.getheaders()


def test_scheduled_task_reaches_sockets_through_redis(app, create_live_user, celery_worker):
    observer, vanished_user = create_live_user(), create_live_user()
    observer.open_dm_with_new_friend(vanished_user)

    with app.app_context():
        db.session.execute(
            update(Connection)
            .filter_by(user_id=vanished_user.id)
            .values(socket_id="socket-of-a-dead-worker", expires_at=get_utc_now())
        )
        db.session.commit()

    expected_event = {"userId": vanished_user.id, "isOnline": False}
    assert wait_until(lambda: expected_event in observer.events["presence"])
