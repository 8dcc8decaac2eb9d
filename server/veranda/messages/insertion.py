from typing import Any

from psycopg.rows import dict_row
from sqlalchemy import ClauseElement, bindparam, insert, select

from veranda.core.database import bind_current_time
from veranda.core.errors import NotFoundError
from veranda.core.ids import generate_id
from veranda.core.prebuilt import run_statement
from veranda.messages.models import Message
from veranda.messages.serialization import SERIALIZED_COLUMNS, MessageRow
from veranda.scopes.service import INCREMENT_REVISION, scope_revised


def build_insert_statement() -> ClauseElement:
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
        "created_at": bind_current_time(),
        **{column.key: bindparam(column.key, None, column.type) for column in parameter_columns},
    }
    return (
        insert(Message)
        .from_select(list(values), select(*values.values()))
        .returning(*SERIALIZED_COLUMNS)
    )


INSERT_MESSAGE = build_insert_statement()


def insert_message(scope_id: str, *, is_final_write: bool = False, **columns: Any) -> MessageRow:
    """Append a message to the scope. A column that is left out is NULL."""
    parameters = {"message_id": generate_id(), "scope_id": scope_id, **columns}
    cursor = run_statement(INSERT_MESSAGE, parameters, dict_row, is_final_write=is_final_write)
    row: MessageRow | None = cursor.fetchone()
    if row is None:
        raise NotFoundError(f"scope {scope_id} not found")
    scope_revised.send(scope_id)
    return row
