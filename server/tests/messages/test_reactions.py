import pytest

from tests.support.clients import get_error
from tests.support.factories import set_reaction
from veranda.messages.reactions import MAX_DISTINCT_REACTIONS


@pytest.fixture
def message(alice, dm_id):
    return alice.send_message(dm_id)


def test_reactions_group_users_by_emoji(alice, bob, message):
    set_reaction(bob, message, "👍")

    reactions = set_reaction(alice, message, "👍").json["reactions"]

    assert reactions == [{"emoji": "👍", "userIds": [bob.id, alice.id]}]


def test_repeated_reaction_counts_once(bob, message):
    set_reaction(bob, message, "👍")

    assert set_reaction(bob, message, "👍").json["reactions"][0]["userIds"] == [bob.id]


def test_emoji_variants_count_as_one_reaction(alice, bob, message):
    set_reaction(bob, message, "\u2764")

    assert len(set_reaction(alice, message, "\u2764\ufe0f").json["reactions"]) == 1


def test_removed_reaction_is_gone(bob, message):
    set_reaction(bob, message, "👍")

    assert set_reaction(bob, message, "👍", is_active=False).json["reactions"] == []


@pytest.mark.parametrize("text", ["", "a", "👍👍"])
def test_reaction_must_be_one_emoji(bob, message, text):
    assert set_reaction(bob, message, text).status_code == 422


def test_distinct_reactions_are_limited(bob, message):
    for offset in range(MAX_DISTINCT_REACTIONS):
        set_reaction(bob, message, chr(ord("😀") + offset))

    assert get_error(set_reaction(bob, message, "👍")) == (409, "too_many_reactions")


@pytest.fixture
def full_message(bob, message, monkeypatch):
    monkeypatch.setattr("veranda.messages.reactions.MAX_REACTIONS_PER_MESSAGE", 1)
    set_reaction(bob, message, "👍")
    return message


def test_reaction_to_a_full_message_is_refused(alice, full_message):
    assert get_error(set_reaction(alice, full_message, "👍")) == (409, "reactions_full")


def test_refused_reaction_is_not_stored(alice, bob, dm_id, full_message):
    set_reaction(alice, full_message, "👍")

    assert alice.list_messages(dm_id)[0]["reactions"] == [{"emoji": "👍", "userIds": [bob.id]}]


def test_reaction_to_a_full_message_can_be_repeated(bob, full_message):
    assert set_reaction(bob, full_message, "👍").status_code == 200
