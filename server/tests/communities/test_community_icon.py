from io import BytesIO

from tests.support.clients import get_error, get_json
from tests.support.images import encode_image
from tests.support.transactions import count_held_connections, run_interleaved

SAVE_PICTURE = "veranda.communities.service.save_uploaded_picture"


def upload_icon(user, community):
    data = {"file": (BytesIO(encode_image()), "icon.jpg")}
    return user.request("PUT", f"{community.path}/icon", data=data)


def test_members_see_the_uploaded_icon(app, alice, bob, community):
    upload_icon(alice, community)

    assert app.test_client().get(community.get_view(bob)["iconUrl"]).mimetype == "image/webp"


def test_only_the_owner_sets_the_icon(bob, community):
    assert get_error(upload_icon(bob, community)) == (403, "owner_only")


def test_icon_is_decoded_outside_any_transaction(alice, community):
    assert count_held_connections(lambda: upload_icon(alice, community), after=SAVE_PICTURE) == 0


def test_icon_is_refused_when_ownership_is_transferred_during_decoding(app, alice, bob, community):
    response, _ = run_interleaved(
        app,
        lambda: upload_icon(alice, community),
        lambda: get_json(alice.put(f"{community.path}/owner", {"userId": bob.id})),
        pause_after=SAVE_PICTURE,
    )

    assert get_error(response) == (403, "owner_only")


def test_removing_the_icon_deletes_its_file(app, alice, community):
    icon_url = get_json(upload_icon(alice, community))["iconUrl"]

    alice.delete(f"{community.path}/icon")

    assert app.test_client().get(icon_url).status_code == 404


def test_deleting_the_community_deletes_its_icon(app, alice, community):
    icon_url = get_json(upload_icon(alice, community))["iconUrl"]

    alice.delete(community.path, {"name": community.name})

    assert app.test_client().get(icon_url).status_code == 404
