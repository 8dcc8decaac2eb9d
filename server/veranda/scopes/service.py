from blinker import Signal
from sqlalchemy import bindparam, select, update

from veranda.core.database import db
from veranda.core.errors import NotFoundError
from veranda.core.prebuilt import fetch_rows, fetch_scalar
from veranda.scopes.models import Scope

IS_SCOPE = Scope.id == bindparam("scope_id")
SELECT_REVISION = select(Scope.revision).where(IS_SCOPE)
# Holds the scope's row lock until commit, so revisions commit in ascending order.
INCREMENT_REVISION = (
    update(Scope)
    .where(IS_SCOPE)
    .values(revision=Scope.revision + bindparam("count", 1))
    .returning(Scope.id, Scope.revision)
)

scope_revised = Signal("Sent with a scope id when any of its messages is added or changed.")


def create_scope() -> str:
    scope = Scope()
    db.session.add(scope)
    db.session.flush()
    return scope.id


def increment_revision(scope_id: str, *, count: int = 1) -> int:
    """Reserve `count` revisions and return the highest."""
    scopes = fetch_rows(INCREMENT_REVISION, scope_id=scope_id, count=count)
    if not scopes:
        raise NotFoundError(f"scope {scope_id} not found")
    scope_revised.send(scope_id)
    return int(scopes[0].revision)


def get_revision(scope_id: str) -> int:
    return fetch_scalar(SELECT_REVISION, scope_id=scope_id) or 0


def lock_scope(scope_id: str) -> None:
    """Serialize changes to the scope. Take this lock before any lock on its messages."""
    db.session.execute(select(Scope.id).where(Scope.id == scope_id).with_for_update(key_share=True))
