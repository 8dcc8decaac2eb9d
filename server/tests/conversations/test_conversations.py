from concurrent.futures import ThreadPoolExecutor

from tests.support.clients import get_json
from tests.support.factories import create_friendship, open_dm


def start_conversation(user, partner):
    create_friendship(user, partner)
    dm_id = open_dm(user, partner)
    partner.send_message(dm_id)
    return dm_id


def list_conversation_ids(user, **query):
    return [item["id"] for item in get_json(user.get("/conversations", **query))["items"]]


def test_concurrent_opens_return_the_same_dm(alice, bob):
    with ThreadPoolExecutor() as executor:
        dm_ids = set(executor.map(open_dm, [alice, bob], [bob, alice]))

    assert len(dm_ids) == 1


def test_open_dm_with_oneself_is_refused(alice):
    assert alice.post("/dms", {"userId": alice.id}).status_code == 422


def test_get_conversation_returns_404_for_a_non_member(carol, dm_id):
    assert carol.get(f"/conversations/{dm_id}").status_code == 404


def test_list_omits_a_dm_without_messages(bob, dm_id):
    assert list_conversation_ids(bob) == []


def test_list_includes_the_last_message(alice, bob, dm_id):
    alice.send_message(dm_id, "First")
    last_message = alice.send_message(dm_id, "Second")

    (conversation,) = bob.get("/conversations").json["items"]

    assert conversation["lastMessage"] == last_message


def test_list_puts_the_most_recently_active_first(alice, bob, carol):
    bob_dm_id = start_conversation(alice, bob)
    carol_dm_id = start_conversation(alice, carol)

    bob.send_message(bob_dm_id)

    assert list_conversation_ids(alice) == [bob_dm_id, carol_dm_id]


def test_list_continues_from_the_cursor(alice, bob, carol):
    older_dm_id = start_conversation(alice, bob)
    start_conversation(alice, carol)

    cursor = alice.get("/conversations", limit=1).json["nextCursor"]

    assert list_conversation_ids(alice, cursor=cursor) == [older_dm_id]


def test_list_query_count_is_independent_of_its_size(alice, bob, create_user, count_queries):
    start_conversation(alice, bob)
    expected_count = count_queries(lambda: list_conversation_ids(alice))

    for index in range(10):
        start_conversation(alice, create_user(f"user{index}"))

    assert count_queries(lambda: list_conversation_ids(alice)) == expected_count
