import pytest
from psycopg.pq import TransactionStatus
from sqlalchemy import delete, func, select, text

from veranda.core.database import commit_transaction, db, rollback_transaction
from veranda.core.prebuilt import get_driver_connection
from veranda.scopes.models import Scope
from veranda.scopes.service import create_scope

pytestmark = pytest.mark.usefixtures("app_context")

SELECT_SCOPE_IDS = select(Scope.id)
TRANSACTIONAL_STATEMENTS = {
    "delete": delete(Scope),
    "delete_in_cte": select(delete(Scope).returning(Scope.id).cte()),
    "for_update": SELECT_SCOPE_IDS.with_for_update(),
    "for_no_key_update": SELECT_SCOPE_IDS.with_for_update(key_share=True),
    "for_share": SELECT_SCOPE_IDS.with_for_update(read=True),
    "for_key_share": SELECT_SCOPE_IDS.with_for_update(read=True, key_share=True),
    "advisory_lock": select(func.pg_advisory_xact_lock(1)),
    "set_local": text("SET LOCAL jit = off"),
    "set_config": select(func.set_config("jit", "off", True)),
    "server_side_cursor": SELECT_SCOPE_IDS.execution_options(yield_per=1),
}


def has_transaction_begun():
    connection = get_driver_connection(db.session.connection())
    return connection.info.transaction_status == TransactionStatus.INTRANS


def test_plain_select_begins_no_transaction():
    db.session.execute(SELECT_SCOPE_IDS)

    assert not has_transaction_begun()


@pytest.mark.parametrize("name", TRANSACTIONAL_STATEMENTS)
def test_statement_with_a_lasting_effect_begins_the_transaction(name):
    db.session.execute(SELECT_SCOPE_IDS)

    db.session.execute(TRANSACTIONAL_STATEMENTS[name]).close()

    assert has_transaction_begun()


def test_select_after_a_write_does_not_commit_it():
    create_scope()
    db.session.execute(SELECT_SCOPE_IDS)

    rollback_transaction()

    assert db.session.scalars(SELECT_SCOPE_IDS).all() == []


def test_write_after_a_select_is_committed():
    db.session.execute(SELECT_SCOPE_IDS)
    scope_id = create_scope()

    commit_transaction()

    assert db.session.scalars(SELECT_SCOPE_IDS).all() == [scope_id]
