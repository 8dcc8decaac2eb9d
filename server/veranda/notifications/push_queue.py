"""Each device's queue of unacknowledged pushes."""

from functools import partial

from sqlalchemy import ColumnElement, delete, func, literal, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from veranda.core.database import db, is_any_of, run_after_commit
from veranda.core.ids import generate_id
from veranda.notifications.devices import PUSH_NAMESPACE
from veranda.notifications.models import Notification, PushDevice, QueuedPush
from veranda.notifications.schemas import PushPayload, PushQueue
from veranda.realtime.server import get_socket_server

MAX_QUEUE_LENGTH = 100


def enqueue_pushes(*conditions: ColumnElement[bool]) -> bool:
    """Push the matching notifications to their users' devices. Return False if there were none."""
    push_id = generate_id()
    rows = (
        select(PushDevice.id, Notification.subject_id, literal(push_id))
        .join(Notification, Notification.user_id == PushDevice.user_id)
        .where(*conditions)
        # The order prevents deadlocks. The lock skips a device that is signing out.
        .order_by(PushDevice.id, Notification.subject_id)
        .with_for_update(read=True, key_share=True, of=PushDevice)
    )
    queued = (
        insert(QueuedPush)
        .from_select(["device_id", "subject_id", "push_id"], rows)
        .on_conflict_do_update(
            index_elements=["device_id", "subject_id"], set_={"push_id": push_id}
        )
        .returning(QueuedPush.device_id, QueuedPush.subject_id)
        .cte()
    )
    batches = db.session.execute(
        select(queued.c.subject_id, func.array_agg(queued.c.device_id)).group_by("subject_id")
    ).all()
    all_device_ids: set[str] = set()
    for subject_id, device_ids in batches:
        payload = PushPayload(push_id=push_id, subject_id=subject_id)
        run_after_commit(partial(emit_push, payload, list(device_ids)))
        all_device_ids.update(device_ids)
    if all_device_ids:
        trim_queues(all_device_ids)
    return bool(batches)


def emit_push(payload: PushPayload, device_ids: list[str]) -> None:
    get_socket_server().emit(payload.event_name, payload, to=device_ids, namespace=PUSH_NAMESPACE)


def trim_queues(device_ids: set[str]) -> None:
    """Drop the oldest pushes of each queue that is longer than `MAX_QUEUE_LENGTH`."""
    key = (QueuedPush.device_id, QueuedPush.subject_id)
    position = func.row_number().over(
        partition_by=QueuedPush.device_id, order_by=QueuedPush.push_id.desc()
    )
    ranked = (
        select(*key, position.label("position"))
        .where(is_any_of(QueuedPush.device_id, device_ids))
        .subquery()
    )
    overflow = (
        select(ranked.c.device_id, ranked.c.subject_id)
        .where(ranked.c.position > MAX_QUEUE_LENGTH)
        .cte()
        # Statistics usually show an empty table, so the planner would rank once per row.
        .prefix_with("MATERIALIZED")
    )
    db.session.execute(delete(QueuedPush).where(tuple_(*key).in_(select(overflow))))


def list_pushes(device_id: str) -> PushQueue:
    pushes = db.session.scalars(
        select(QueuedPush).filter_by(device_id=device_id).order_by(QueuedPush.push_id)
    )
    return PushQueue(items=[PushPayload.model_validate(push) for push in pushes])


def acknowledge_push(device_id: str, subject_id: str, push_id: str) -> None:
    """A push that has replaced `push_id` stays in the queue."""
    db.session.execute(
        delete(QueuedPush).filter_by(device_id=device_id, subject_id=subject_id, push_id=push_id)
    )
