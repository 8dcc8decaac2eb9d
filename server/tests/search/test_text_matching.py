import pytest

from tests.support.clients import get_json
from tests.support.search import search_bodies
from veranda.messages.schemas import MAX_BODY_LENGTH


@pytest.mark.parametrize(
    ("body", "text", "expected_highlights"),
    [
        pytest.param("Found the campsite", "camp", ["campsite"], id="prefix"),
        pytest.param("Ridge loop, north side", "north ridge", ["Ridge", "north"], id="word order"),
        pytest.param("art starts here", "art", ["art"], id="word start"),
        pytest.param("And a tent", "a t", ["a", "tent"], id="single letters"),
        pytest.param("ПРИВЕТ, мир", "привет", ["ПРИВЕТ"], id="case"),
        pytest.param("Le Café", "cafe", ["Café"], id="accent in body"),
        pytest.param("Le cafe", "CAFÉ", ["cafe"], id="accent in text"),
        pytest.param("cafe\u0301 noir", "café", ["cafe\u0301"], id="combining accent"),
        pytest.param("Straße nach Łódź", "strasse lodz", ["Straße", "Łódź"], id="special letters"),
        pytest.param("我们明天去爬山吧", "去爬山", ["去爬山"], id="Chinese"),
        pytest.param("明天去爬山", "山", ["山"], id="last Chinese character"),
        pytest.param("週末はキャンプに行く", "キャンプ", ["キャンプ"], id="Japanese"),
        pytest.param("週末はｷｬﾝﾌﾟです", "キャンプ", ["ｷｬﾝﾌﾟ"], id="half-width kana"),
        pytest.param("新しいiPhoneを買った", "iphone", ["iPhone"], id="mixed scripts"),
        pytest.param("내일 학교에서 봐요", "학교", ["학교에서"], id="Korean"),
        pytest.param("नमस्ते दुनिया", "दुनि", ["दुनिया"], id="Hindi"),
        pytest.param("🏕️ tent🔥", "🔥", ["🔥"], id="emoji"),
        pytest.param("See https://example.org/maps", "maps", ["maps"], id="link"),
        pytest.param("**bold** move", "bold' & !(\\:*", ["bold"], id="query operators"),
    ],
)
def test_search_finds_and_highlights(alice, dm_id, body, text, expected_highlights):
    alice.send_message(dm_id, body)

    (result,) = get_json(alice.get(f"/scopes/{dm_id}/search", text=text))["items"]

    highlights = [body[item["start"] : item["end"]] for item in result["highlights"]]
    assert highlights == expected_highlights


@pytest.mark.parametrize(
    ("body", "text"),
    [
        pytest.param("Found the campsite", "site", id="middle of a word"),
        pytest.param("Ridge loop", "ridge north", id="one word missing"),
        pytest.param("東京と京都", "東京都", id="characters not adjacent"),
        pytest.param("Really?!", "?!", id="only punctuation"),
    ],
)
def test_search_does_not_find(alice, dm_id, body, text):
    alice.send_message(dm_id, body)

    assert search_bodies(alice, f"/scopes/{dm_id}", text=text) == []


def test_id_in_a_mention_is_not_searchable(alice, bob, dm_id):
    alice.send_message(dm_id, f"Hi <@{bob.id}>")

    assert search_bodies(alice, f"/scopes/{dm_id}", text=bob.id) == []


@pytest.mark.parametrize("character", ["a", "山", "\ufdfa"])
def test_longest_message_is_searchable(alice, dm_id, character):
    body = character * MAX_BODY_LENGTH
    alice.send_message(dm_id, body)

    assert search_bodies(alice, f"/scopes/{dm_id}", text=character * 100) == [body]
