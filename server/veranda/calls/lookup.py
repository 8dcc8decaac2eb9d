"""Loads and locks calls.

The lock order is: user, calls by scope id, participants, scope, push queues.
"""

from sqlalchemy import ColumnElement, func, select

from veranda.auth.tokens import Identity
from veranda.calls.errors import CallEndedError
from veranda.calls.models import Call, CallParticipant
from veranda.core.database import db


def lock_scope_call(scope_id: str) -> Call | None:
    """Serialize changes to the scope's call, and return the call if there is one.

    The lock is advisory, because two users who call each other at once have no row to lock yet.
    """
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(scope_id, 0))))
    return db.session.scalar(
        select(Call).where(Call.scope_id == scope_id).execution_options(populate_existing=True)
    )


def list_call_scope_ids(*conditions: ColumnElement[bool]) -> list[str]:
    return list(db.session.scalars(select(Call.scope_id).where(*conditions)))


def get_call_scope_id(call_id: str) -> str:
    scope_ids = list_call_scope_ids(Call.id == call_id)
    if not scope_ids:
        raise CallEndedError(f"call {call_id} has ended")
    return scope_ids[0]


def lock_participant(identity: Identity, participant_id: str) -> CallParticipant:
    """Lock the device's own row, for signalling that other participants do not see."""
    participant = db.session.scalar(
        select(CallParticipant)
        .filter_by(id=participant_id, auth_session_id=identity.auth_session_id)
        .with_for_update(of=CallParticipant)
        .execution_options(populate_existing=True)
    )
    if participant is None:
        raise CallEndedError(f"participant {participant_id} is not in a call")
    return participant


def lock_participant_call(identity: Identity, participant_id: str) -> tuple[Call, CallParticipant]:
    """Lock the device's call and its own row, for a change that other participants see."""
    scope_ids = list_call_scope_ids(Call.participants.any(id=participant_id))
    call = lock_scope_call(scope_ids[0]) if scope_ids else None
    if call is None:
        raise CallEndedError(f"participant {participant_id} is not in a call")
    return call, lock_participant(identity, participant_id)


def lock_all_participants(call: Call) -> None:
    db.session.scalars(
        select(CallParticipant)
        .where(CallParticipant.call_id == call.id)
        .with_for_update(of=CallParticipant)
        .execution_options(populate_existing=True)
    ).all()
