import pytest
from sqlalchemy import select

from tests.support.clients import get_json
from veranda.core.database import db
from veranda.messages.models import Message
from veranda.scopes import tasks
from veranda.scopes.models import Scope


@pytest.fixture
def remaining_message(alice, community, monkeypatch):
    """A message of a deleted channel that has more than one batch of them."""
    monkeypatch.setattr(tasks, "MESSAGE_BATCH_SIZE", 2)
    messages = [alice.send_message(community.general_id) for _ in range(3)]
    get_json(alice.delete(f"{community.path}/channels/{community.general_id}"))
    return messages[0]


def list_values(app, column):
    with app.app_context():
        return db.session.scalars(select(column)).all()


def test_request_leaves_the_messages_to_a_task(app, remaining_message):
    assert len(list_values(app, Message.id)) == 3


def test_remaining_message_is_not_found(alice, remaining_message):
    assert alice.get(f"/messages/{remaining_message['id']}").status_code == 404


def test_enqueued_task_deletes_the_rest(app, task_queue, remaining_message):
    task_queue.run_tasks()

    assert remaining_message["scopeId"] not in list_values(app, Scope.id)


def test_task_keeps_channels_and_conversations(app, community, dm_id):
    tasks.delete_orphaned_scopes()

    assert set(list_values(app, Scope.id)) == {community.general_id, community.voice_id, dm_id}
