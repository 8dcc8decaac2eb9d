import pytest
from psycopg.rows import tuple_row
from sqlalchemy import Integer, bindparam, func, select
from sqlalchemy.exc import DataError, OperationalError

from veranda.core.database import commit_transaction, db, rollback_transaction
from veranda.core.prebuilt import fetch_scalar, run_statement
from veranda.scopes.models import Scope
from veranda.scopes.service import INCREMENT_REVISION, create_scope, get_revision, lock_scope

pytestmark = pytest.mark.usefixtures("app_context")

SELECT_QUOTIENT = select(bindparam("dividend", 6) // bindparam("divisor", type_=Integer))
SELECT_SCOPE_COUNT = select(func.count(Scope.id))
TERMINATE_CONNECTION = select(func.pg_terminate_backend(func.pg_backend_pid()))


@pytest.fixture
def scope_id(app_context):
    scope_id = create_scope()
    commit_transaction()
    return scope_id


def increment_as_final_write(scope_id):
    run_statement(INCREMENT_REVISION, {"scope_id": scope_id}, tuple_row, is_final_write=True)


def test_omitted_parameter_takes_its_default():
    assert fetch_scalar(SELECT_QUOTIENT, divisor=2) == 3


def test_omitted_required_parameter_is_an_error():
    with pytest.raises(KeyError, match="divisor"):
        fetch_scalar(SELECT_QUOTIENT)


def test_statement_sees_unflushed_objects():
    db.session.add(Scope())

    assert fetch_scalar(SELECT_SCOPE_COUNT) == 1


def test_database_error_has_the_sqlalchemy_type():
    with pytest.raises(DataError):
        fetch_scalar(SELECT_QUOTIENT, divisor=0)


def test_lost_connection_is_replaced():
    with pytest.raises(OperationalError):
        fetch_scalar(TERMINATE_CONNECTION)

    rollback_transaction()

    assert fetch_scalar(SELECT_SCOPE_COUNT) == 0


def test_final_write_commits_by_itself(scope_id):
    increment_as_final_write(scope_id)

    rollback_transaction()

    assert get_revision(scope_id) == 1


def test_final_write_joins_a_transaction_that_has_begun(scope_id):
    lock_scope(scope_id)
    increment_as_final_write(scope_id)

    rollback_transaction()

    assert get_revision(scope_id) == 0
