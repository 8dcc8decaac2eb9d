from collections.abc import Sequence

from sqlalchemy import ColumnElement, Select, case, func, select

from veranda.conversations.models import Conversation, ConversationKind, ConversationMember
from veranda.conversations.schemas import ConversationPage, ConversationSchema
from veranda.core.database import db
from veranda.core.errors import NotFoundError, ValidationFailedError
from veranda.core.pagination import PageQuery, split_page
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.messages.history import get_last_messages
from veranda.messages.lookup import build_unblocked_condition
from veranda.messages.models import Message
from veranda.messages.schemas import MessageSchema
from veranda.privacy.policy import select_hidden_user_ids
from veranda.scopes.models import Scope
from veranda.scopes.service import create_scope
from veranda.users.schemas import UserSummary
from veranda.users.service import get_user, lock_users

NEW_DM_LIMIT = RateLimit("new_dm", count=60, minutes=10)


def select_own_conversations(user_id: str) -> Select[Conversation]:
    return (
        select(Conversation).join(ConversationMember).where(ConversationMember.user_id == user_id)
    )


def list_conversations(user_id: str, query: PageQuery) -> ConversationPage:
    """List the conversations that have a message, most recently active first."""
    activity_id = build_visible_activity_id(user_id).label("activity_id")
    statement = (
        select_own_conversations(user_id)
        .add_columns(activity_id)
        .join(Scope, Scope.id == Conversation.id)
        .where(Scope.revision > 0)
        .order_by(activity_id.desc())
    )
    if query.cursor:
        statement = statement.where(activity_id < query.cursor)
    rows = db.session.execute(statement.limit(query.limit + 1)).all()
    page, next_cursor = split_page(rows, query.limit, lambda row: row.activity_id)
    return ConversationPage(
        items=serialize_conversations([row.Conversation for row in page], user_id),
        next_cursor=next_cursor,
    )


def build_visible_activity_id(viewer_id: str) -> ColumnElement[str]:
    """Like `Scope.activity_id`, but without the messages that a block hides from `viewer_id`."""
    newest_visible_id = (
        select(Message.id)
        .where(Message.scope_id == Scope.id, build_unblocked_condition(viewer_id))
        .order_by(Message.sequence_number.desc())
        .limit(1)
        .scalar_subquery()
    )
    hidden_user_ids = select_hidden_user_ids(viewer_id)
    ids_with_hidden_member = (
        select(ConversationMember.conversation_id)
        .where(ConversationMember.user_id.in_(hidden_user_ids))
        .correlate(None)
    )
    # A group also has the messages of former members.
    may_hide_messages = hidden_user_ids.exists() & (
        (Conversation.kind == ConversationKind.GROUP) | Scope.id.in_(ids_with_hidden_member)
    )
    return case(
        (may_hide_messages, func.coalesce(newest_visible_id, Scope.id)), else_=Scope.activity_id
    )


def get_own_conversation(user_id: str, conversation_id: str) -> Conversation:
    conversation = db.session.scalar(
        select_own_conversations(user_id).where(Conversation.id == conversation_id)
    )
    if conversation is None:
        raise NotFoundError(f"conversation {conversation_id} not found")
    return conversation


def get_conversation(user_id: str, conversation_id: str) -> ConversationSchema:
    return serialize_conversations([get_own_conversation(user_id, conversation_id)], user_id)[0]


def open_dm(user_id: str, partner_id: str) -> ConversationSchema:
    """Get or create the DM of two users. Privacy is checked on each send, not here."""
    if partner_id == user_id:
        raise ValidationFailedError("userId must be another user")
    member_ids = sorted([user_id, get_user(partner_id).id])
    dm_key = ":".join(member_ids)
    lock_users(member_ids)
    conversation = db.session.scalar(select(Conversation).where(Conversation.dm_key == dm_key))
    if conversation is None:
        enforce_rate_limit(NEW_DM_LIMIT, user_id)
        conversation = Conversation(
            id=create_scope(),
            kind=ConversationKind.DM,
            dm_key=dm_key,
            members=[ConversationMember(user_id=member_id) for member_id in member_ids],
        )
        db.session.add(conversation)
        db.session.flush()
    return serialize_conversations([conversation], user_id)[0]


def serialize_conversations(
    conversations: Sequence[Conversation], viewer_id: str
) -> list[ConversationSchema]:
    last_messages = get_last_messages([item.id for item in conversations], viewer_id)
    return [serialize_conversation(item, last_messages.get(item.id)) for item in conversations]


def serialize_conversation(
    conversation: Conversation, last_message: MessageSchema | None
) -> ConversationSchema:
    return ConversationSchema(
        id=conversation.id,
        kind=conversation.kind,
        name=conversation.name,
        owner_id=conversation.owner_id,
        members=[UserSummary.model_validate(member.user) for member in conversation.members],
        last_message=last_message,
        last_message_at=last_message.created_at if last_message else conversation.created_at,
    )
