import pytest

from tests.support.calls import emit_call_start, list_calls
from tests.support.factories import open_dm
from tests.support.privacy import PRIVACY_CASES, create_relationship, set_privacy


@pytest.mark.parametrize(("level", "relationship", "is_admitted"), PRIVACY_CASES)
def test_call_setting_decides_who_may_ring(alice, bob, level, relationship, is_admitted):
    create_relationship(alice, bob, relationship)
    set_privacy(alice, "callFrom", level)

    ack = emit_call_start(bob, open_dm(bob, alice))

    assert ack.get("error", {}).get("code") == (None if is_admitted else "privacy_refused")
    assert bool(list_calls(alice)) == is_admitted
