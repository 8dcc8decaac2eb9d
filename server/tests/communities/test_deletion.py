from sqlalchemy import select, text

from tests.support.clients import get_json
from tests.support.reports import report_message
from tests.support.transactions import run_after_call
from veranda.core.database import db


def delete_community(owner, community):
    get_json(owner.delete(community.path, {"name": community.name}))


def dump_rows(app):
    with app.app_context():
        return str([db.session.execute(select(table)).all() for table in db.metadata.sorted_tables])


def test_no_row_refers_to_a_deleted_community(app, alice, bob, community, task_queue):
    report_message(alice, bob.send_message(community.general_id))
    community.grant_permissions(bob, "kick")

    delete_community(alice, community)
    task_queue.run_tasks()

    rows = dump_rows(app)
    assert community.id not in rows
    assert community.general_id not in rows


def test_messages_are_deleted_with_cached_plans(alice, community):
    modes = []

    with run_after_call(
        "veranda.communities.service.erase_channels",
        lambda: modes.append(db.session.scalar(text("SHOW plan_cache_mode"))),
    ):
        delete_community(alice, community)

    assert modes == ["auto"]
