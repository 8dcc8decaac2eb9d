"""Calls every route and socket event as three users who have no special rights."""

import pytest

from tests.access_control.operations import Outcomes, list_operations
from veranda.realtime.dispatch import client_events

OPERATIONS = list_operations()


def test_every_route_and_socket_event_has_a_row(app, resource_ids):
    listed_names = {operation.get_handler_name(app, resource_ids) for operation in OPERATIONS}

    missing_names = {*app.view_functions, *client_events} - listed_names

    assert not missing_names, f"add {sorted(missing_names)} to tests/access_control/tables/"


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.name)
def test_operation_admits_only_expected_callers(operation, resource_ids, api_client, bob, carol):
    outcomes = Outcomes(
        signed_out=operation.get_outcome(api_client, resource_ids),
        non_member=operation.get_outcome(carol, resource_ids),
        member=operation.get_outcome(bob, resource_ids),
    )

    assert outcomes == operation.expected
