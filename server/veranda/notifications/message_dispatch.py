"""Turns the changes to a scope's messages into pushes, outside the transaction that made them.

The messages table is the log and `PushCursor` is the position in it. A send therefore writes
nothing for push, and a lost task delays pushes but loses none.
"""

from collections.abc import Sequence
from functools import cache
from typing import TypedDict

from sqlalchemy import Select, and_, bindparam, exists, func, literal, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from veranda.channels.access import list_viewer_ids
from veranda.channels.models import Channel
from veranda.channels.rules import find_channel_rules
from veranda.communities.models import Membership
from veranda.core.database import IdType, db, is_any_of
from veranda.core.prebuilt import execute_prebuilt, fetch_scalar, fetch_scalars
from veranda.messages.models import Message
from veranda.notifications.models import Notification, NotificationKind, PushCursor, PushDevice
from veranda.notifications.push_queue import enqueue_pushes
from veranda.notifications.recipients import (
    build_mention_condition,
    build_unread_condition,
    select_subscribers,
)
from veranda.notifications.service import raise_notification
from veranda.scopes.models import Scope
from veranda.scopes.service import get_revision

SCOPE_ID = bindparam("changed_scope_id", type_=IdType)
CURSOR = bindparam("cursor", type_=Scope.revision.type)
NEXT_CURSOR = bindparam("next_cursor", type_=Scope.revision.type)
IS_NEW_MESSAGE = and_(
    Message.scope_id == SCOPE_ID,
    Message.sequence_number > CURSOR,
    Message.sequence_number <= NEXT_CURSOR,
)

# Returns no row if the scope has been deleted.
LOCK_CURSOR = (
    insert(PushCursor)
    .from_select(
        ["scope_id", "revision"],
        select(Scope.id, literal(0))
        .where(Scope.id == SCOPE_ID)
        .with_for_update(read=True, key_share=True),
    )
    .on_conflict_do_update(index_elements=["scope_id"], set_={"revision": PushCursor.revision})
    .returning(PushCursor.revision)
)
ADVANCE_CURSOR = update(PushCursor).filter_by(scope_id=SCOPE_ID).values(revision=NEXT_CURSOR)
# Whether a device may be displaying text that was edited or deleted after the cursor.
SELECT_HAS_REWRITTEN_MESSAGES = select(
    exists().where(
        Message.scope_id == SCOPE_ID,
        Message.revision > CURSOR,
        or_(Message.edited_at.is_not(None), Message.deleted_at.is_not(None)),
    )
)
SELECT_NEWEST_SEQUENCE_NUMBER = select(func.max(Message.sequence_number)).where(IS_NEW_MESSAGE)
SELECT_MENTIONED_IDS = select(func.unnest(Message.mentioned_ids)).where(IS_NEW_MESSAGE).distinct()
SELECT_COMMUNITY_ID = select(Channel.community_id).where(Channel.id == SCOPE_ID)


class Changes(TypedDict):
    """The bind parameters that select a scope's revisions after `cursor`, up to `next_cursor`."""

    changed_scope_id: str
    cursor: int
    next_cursor: int


def dispatch_scope_changes(scope_id: str) -> None:
    cursor = fetch_scalar(LOCK_CURSOR, changed_scope_id=scope_id)
    revision = get_revision(scope_id)
    if cursor is None or cursor >= revision:
        return
    changes = Changes(changed_scope_id=scope_id, cursor=cursor, next_cursor=revision)
    notify_new_messages(changes)
    if fetch_scalar(SELECT_HAS_REWRITTEN_MESSAGES, **changes):
        enqueue_pushes(Notification.subject_id == scope_id)
    execute_prebuilt(ADVANCE_CURSOR, **changes)


def list_undispatched_scope_ids() -> Sequence[str]:
    return db.session.scalars(
        select(Scope.id)
        .outerjoin(PushCursor)
        .where(Scope.revision > func.coalesce(PushCursor.revision, 0))
    ).all()


def notify_new_messages(changes: Changes) -> None:
    scope_id = changes["changed_scope_id"]
    newest_sequence_number = fetch_scalar(SELECT_NEWEST_SEQUENCE_NUMBER, **changes)
    if newest_sequence_number is None:
        return
    community_id = fetch_scalar(SELECT_COMMUNITY_ID, **changes)
    user_ids = fetch_scalars(
        select_notified_user_ids(is_channel=community_id is not None),
        community_id=community_id,
        mentioned_ids=fetch_scalars(SELECT_MENTIONED_IDS, **changes),
        **changes,
    )
    if community_id and user_ids and (rules := find_channel_rules(scope_id)):
        user_ids = list_viewer_ids(rules, is_any_of(Membership.user_id, user_ids))
    raise_notification(
        NotificationKind.MESSAGES,
        scope_id,
        user_ids,
        community_id=community_id,
        sequence_number=newest_sequence_number,
    )


# Built at first use, because `aliased` needs every model to be imported.
@cache
def select_notified_user_ids(*, is_channel: bool) -> Select[str]:
    community_id = bindparam("community_id", type_=IdType) if is_channel else None
    subscribers = select_subscribers(SCOPE_ID, community_id)
    has_message = exists().where(IS_NEW_MESSAGE, build_unread_condition(SCOPE_ID, subscribers))
    has_mention = and_(
        # Excludes most members of a channel without running the subquery for each.
        subscribers.c.mention_ids.overlap(bindparam("mentioned_ids")),
        has_message.where(build_mention_condition(subscribers)),
    )
    return select(subscribers.c.user_id).where(
        subscribers.c.user_id.in_(select(PushDevice.user_id)),
        or_(and_(subscribers.c.receives_all, has_message), has_mention),
    )
