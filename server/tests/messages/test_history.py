import pytest

from tests.support.factories import set_reaction
from veranda.messages import history


@pytest.fixture
def messages(alice, dm_id):
    """Six messages, whose bodies are their sequence numbers."""
    return [alice.send_message(dm_id, str(number)) for number in range(1, 7)]


@pytest.mark.parametrize(
    ("anchor", "expected_page"),
    [
        ({}, (["5", "6"], True, False)),
        ({"before": 3}, (["1", "2"], False, True)),
        ({"after": 2}, (["3", "4"], True, True)),
        ({"after": 4}, (["5", "6"], True, False)),
        ({"around": 3}, (["2", "3"], True, True)),
        ({"around": 1}, (["1", "2"], False, True)),
    ],
)
def test_page_starts_at_its_anchor(bob, dm_id, messages, anchor, expected_page):
    page = bob.get(f"/scopes/{dm_id}/messages", limit=2, **anchor).json

    bodies = [message["body"] for message in page["messages"]]
    assert (bodies, page["hasOlder"], page["hasNewer"]) == expected_page


@pytest.mark.parametrize("query", [{"limit": 101}, {"before": 2**31}, {"before": 2, "after": 1}])
def test_invalid_query_is_refused(alice, dm_id, query):
    assert alice.get(f"/scopes/{dm_id}/messages", **query).status_code == 422


def test_history_returns_404_for_a_non_member(carol, dm_id):
    assert carol.get(f"/scopes/{dm_id}/messages").status_code == 404


def test_page_query_count_is_independent_of_its_size(alice, bob, dm_id, messages, count_queries):
    for message in messages:
        set_reaction(alice, bob.send_message(dm_id, replyToId=message["id"]), "👍")

    small_page_count = count_queries(lambda: alice.list_messages(dm_id, limit=1))

    assert count_queries(lambda: alice.list_messages(dm_id, limit=100)) == small_page_count


def test_changes_include_edits_and_deletions_of_older_messages(alice, bob, dm_id, messages):
    edited = alice.patch(f"/messages/{messages[0]['id']}", {"body": "Edited"}).json
    deleted = alice.delete(f"/messages/{messages[1]['id']}").json

    changes = bob.get(f"/scopes/{dm_id}/changes", sinceRevision=6).json

    assert changes == {"messages": [edited, deleted], "revision": 8, "hasMore": False}


def test_truncated_changes_end_at_their_last_revision(bob, dm_id, messages, monkeypatch):
    monkeypatch.setattr(history, "MAX_CHANGE_COUNT", 2)

    changes = bob.get(f"/scopes/{dm_id}/changes", sinceRevision=1).json

    assert changes == {"messages": messages[1:3], "revision": 3, "hasMore": True}
