"""Deletes the messages of deleted channels in batches, so that no request takes long."""

from collections.abc import Sequence
from datetime import timedelta

from celery import shared_task
from sqlalchemy import ColumnElement, delete, exists, select

from veranda.channels.models import Channel
from veranda.conversations.models import Conversation
from veranda.core.background import enqueue_task
from veranda.core.database import db, is_any_of
from veranda.messages.models import Message
from veranda.scopes.models import Scope

MESSAGE_BATCH_SIZE = 1000


@shared_task
def delete_orphaned_scopes() -> None:
    has_channel = exists().where(Channel.id == Scope.id)
    has_conversation = exists().where(Conversation.id == Scope.id)
    scope_ids = lock_scopes_for_deletion(~has_channel, ~has_conversation)
    db.session.execute(delete(Message).where(is_any_of(Message.id, list_message_batch(scope_ids))))
    delete_scopes(scope_ids)


def lock_scopes_for_deletion(*conditions: ColumnElement[bool]) -> Sequence[str]:
    return db.session.scalars(
        select(Scope.id).where(*conditions).order_by(Scope.id).with_for_update()
    ).all()


def delete_scopes(scope_ids: Sequence[str]) -> None:
    """Delete the locked `scope_ids`, or leave them to a task if they have many messages."""
    if len(list_message_batch(scope_ids)) < MESSAGE_BATCH_SIZE:
        db.session.execute(delete(Scope).where(is_any_of(Scope.id, scope_ids)))
    else:
        enqueue_task(delete_orphaned_scopes.s())


def list_message_batch(scope_ids: Sequence[str]) -> Sequence[str]:
    return db.session.scalars(
        select(Message.id)
        .where(is_any_of(Message.scope_id, scope_ids))
        .order_by(Message.scope_id.desc(), Message.sequence_number.desc())
        .limit(MESSAGE_BATCH_SIZE)
    ).all()


SCHEDULE = [(delete_orphaned_scopes, timedelta(minutes=10))]
