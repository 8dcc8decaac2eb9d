import pytest

from tests.support.clients import get_json
from tests.support.privacy import update_profile


@pytest.mark.parametrize(
    ("display_name", "text"),
    [
        ("Lucía", "LUCIA"),
        ("Jose", "josé"),
        ("Дмитрий", "дмит"),
        ("Strauß", "strauss"),
        ("(.*) fan\\", "(.*) fan\\"),
    ],
)
def test_member_is_found_by_name(alice, bob, community, display_name, text):
    update_profile(bob, display_name)

    members = get_json(alice.get(f"{community.path}/members", search=text))["items"]

    assert [member["user"]["id"] for member in members] == [bob.id]
