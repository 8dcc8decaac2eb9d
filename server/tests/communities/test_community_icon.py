from io import BytesIO

from tests.support.clients import get_error, get_json
from tests.support.images import encode_image


def upload_icon(user, community):
    data = {"file": (BytesIO(encode_image()), "icon.jpg")}
    return user.request("PUT", f"{community.path}/icon", data=data)


def test_members_see_the_uploaded_icon(app, alice, bob, community):
    upload_icon(alice, community)

    assert app.test_client().get(community.get_view(bob)["iconUrl"]).mimetype == "image/webp"


def test_only_the_owner_sets_the_icon(bob, community):
    assert get_error(upload_icon(bob, community)) == (403, "owner_only")


def test_removing_the_icon_deletes_its_file(app, alice, community):
    icon_url = get_json(upload_icon(alice, community))["iconUrl"]

    alice.delete(f"{community.path}/icon")

    assert app.test_client().get(icon_url).status_code == 404


def test_deleting_the_community_deletes_its_icon(app, alice, community):
    icon_url = get_json(upload_icon(alice, community))["iconUrl"]

    alice.delete(community.path, {"name": community.name})

    assert app.test_client().get(icon_url).status_code == 404
