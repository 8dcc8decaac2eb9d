import pytest

from tests.support.attachments import upload_file
from tests.support.clients import get_error, get_json
from tests.support.groups import create_group
from tests.support.images import encode_image
from tests.support.privacy import block_user
from tests.support.search import search_bodies
from veranda.search import matching
from veranda.search.schemas import MAX_SEARCH_LENGTH


def test_conversation_search_leaves_out_channels(alice, dm_id, community):
    alice.send_message(dm_id, "tent in the DM")
    alice.send_message(community.general_id, "tent in the channel")

    assert search_bodies(alice, "/conversations", text="tent") == ["tent in the DM"]


def test_conversation_search_leaves_out_other_users_conversations(alice, carol, dm_id):
    alice.send_message(dm_id, "tent")

    assert search_bodies(carol, "/conversations", text="tent") == []


def test_community_search_leaves_out_hidden_channels(alice, bob, community):
    private_id = community.create_channel()
    alice.send_message(private_id, "private tent")
    alice.send_message(community.general_id, "public tent")

    community.set_override(private_id, community.id, deny=["view_channel"])

    assert search_bodies(bob, community.path, text="tent") == ["public tent"]


def test_community_search_returns_404_to_a_non_member(carol, community):
    assert carol.get(f"{community.path}/search", text="tent").status_code == 404


def test_scope_search_returns_404_to_a_non_member(carol, dm_id):
    assert carol.get(f"/scopes/{dm_id}/search", text="tent").status_code == 404


def test_block_hides_results_in_both_directions(alice, bob, community):
    alice.send_message(community.general_id, "Alice's tent")
    bob.send_message(community.general_id, "Bob's tent")

    block_user(alice, bob)

    assert search_bodies(alice, community.path, text="tent") == ["Alice's tent"]
    assert search_bodies(bob, community.path, text="tent") == ["Bob's tent"]


def test_edited_message_is_found_by_its_new_text_only(alice, dm_id):
    message = alice.send_message(dm_id, "tent")

    alice.patch(f"/messages/{message['id']}", {"body": "cabin"})

    assert search_bodies(alice, "/conversations", text="tent") == []
    assert search_bodies(alice, "/conversations", text="cabin") == ["cabin"]


def test_deleted_message_is_not_found(alice, dm_id):
    message = alice.send_message(dm_id, "tent")

    alice.delete(f"/messages/{message['id']}")

    assert search_bodies(alice, "/conversations", text="tent") == []
    assert search_bodies(alice, "/conversations", authorId=alice.id) == []


def test_author_filter_narrows_the_results(alice, bob, dm_id):
    alice.send_message(dm_id, "Alice's tent")
    bob.send_message(dm_id, "Bob's tent")

    assert search_bodies(alice, "/conversations", text="tent", authorId=bob.id) == ["Bob's tent"]


def test_author_filter_leaves_out_system_messages(alice, bob, carol):
    create_group(alice, [bob, carol])

    assert search_bodies(bob, "/conversations", authorId=alice.id) == []


def test_attachment_filter_matches_any_attachment_of_a_message(alice, dm_id):
    mixed = [upload_file(alice, dm_id), upload_file(alice, dm_id, encode_image(), "lake.jpg")]
    alice.send_message(dm_id, "file and photo", attachmentIds=[item["id"] for item in mixed])
    alice.send_message(dm_id, "file", attachmentIds=[upload_file(alice, dm_id)["id"]])

    assert search_bodies(alice, "/conversations", attachmentKind="image") == ["file and photo"]


@pytest.mark.parametrize(
    "recent_row_count",
    [1, 4, 100],
    ids=["from the index", "from recent rows", "from a small scope"],
)
def test_results_are_paged_newest_first(alice, dm_id, monkeypatch, recent_row_count):
    monkeypatch.setattr(matching, "RECENT_ROW_COUNT", recent_row_count)
    for index in range(5):
        alice.send_message(dm_id, f"tent {index}")
    cursor = get_json(alice.get("/conversations/search", text="tent", limit=2))["nextCursor"]

    second_page = search_bodies(alice, "/conversations", text="tent", limit=2, cursor=cursor)

    assert second_page == ["tent 2", "tent 1"]


@pytest.mark.parametrize("text", [" ", "a" * (MAX_SEARCH_LENGTH + 1), "a\x00"])
def test_invalid_text_is_refused(alice, text):
    assert get_error(alice.get("/conversations/search", text=text)) == (422, "validation_failed")
