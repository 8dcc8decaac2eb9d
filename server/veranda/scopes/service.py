from blinker import Signal
from sqlalchemy import select, update

from veranda.core.database import db
from veranda.core.errors import NotFoundError
from veranda.scopes.models import Scope

scope_revised = Signal("Sent with a scope id when any of its messages is added or changed.")


def create_scope() -> str:
    scope = Scope()
    db.session.add(scope)
    db.session.flush()
    return scope.id


def increment_revision(scope_id: str, *, count: int = 1, activity_id: str | None = None) -> int:
    """Reserve `count` revisions and return the highest.

    The update holds the scope's row lock until commit, so revisions commit in ascending order.
    """
    revision = db.session.scalar(
        update(Scope)
        .where(Scope.id == scope_id)
        .values(revision=Scope.revision + count, activity_id=activity_id or Scope.activity_id)
        .returning(Scope.revision)
    )
    if revision is None:
        raise NotFoundError(f"scope {scope_id} not found")
    scope_revised.send(scope_id)
    return revision


def get_revision(scope_id: str) -> int:
    return db.session.scalar(select(Scope.revision).where(Scope.id == scope_id)) or 0


def lock_scope(scope_id: str) -> None:
    """Serialize changes to the scope. Take this lock before any lock on its messages."""
    db.session.execute(select(Scope.id).where(Scope.id == scope_id).with_for_update(key_share=True))
