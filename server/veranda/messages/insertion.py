from typing import Any

from sqlalchemy import Executable, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from veranda.core.clock import get_utc_now
from veranda.core.errors import NotFoundError
from veranda.core.ids import generate_id
from veranda.messages.models import Message
from veranda.messages.serialization import SERIALIZED_COLUMNS, MessageRow, fetch_message_rows
from veranda.scopes.service import INCREMENT_REVISION, scope_revised


def build_insert_statement() -> Executable:
    """Reserve the scope's next revision and insert the message, in one round trip."""
    scope = INCREMENT_REVISION.values(activity_id=bindparam("message_id")).cte("revised_scope")
    parameter_columns = [
        Message.author_id,
        Message.client_message_id,
        Message.body,
        Message.search_vector,
        Message.system_event,
        Message.reply_to_id,
        Message.mentioned_ids,
    ]
    values = {
        "id": bindparam("message_id"),
        "scope_id": scope.c.id,
        "sequence_number": scope.c.revision,
        "revision": scope.c.revision,
        # Evaluated after the flush, so never earlier than the `joined_at` of a new member.
        "created_at": bindparam(None, callable_=get_utc_now, type_=Message.created_at.type),
        **{column.key: bindparam(column.key, None, column.type) for column in parameter_columns},
    }
    return (
        insert(Message)
        .from_select(list(values), select(*values.values()))
        .on_conflict_do_nothing(index_elements=["author_id", "client_message_id"])
        .returning(*SERIALIZED_COLUMNS)
    )


INSERT_MESSAGE = build_insert_statement()


def insert_message(scope_id: str, **columns: Any) -> MessageRow:
    """Append a message to the scope. A column that is left out is NULL."""
    rows = fetch_message_rows(
        INSERT_MESSAGE, message_id=generate_id(), scope_id=scope_id, **columns
    )
    if not rows:
        raise NotFoundError(f"scope {scope_id} was deleted, or client_message_id is already stored")
    scope_revised.send(scope_id)
    return rows[0]
