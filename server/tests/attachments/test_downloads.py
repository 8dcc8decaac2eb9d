import pytest

from tests.support.attachments import download_file, send_attachment, upload_file
from tests.support.clients import get_json
from tests.support.images import encode_image


def get_shared_page(user, scope_id, **query):
    page = get_json(user.get(f"/scopes/{scope_id}/attachments", **query))
    return [item["attachment"]["name"] for item in page["items"]], page["nextCursor"]


def test_download_honours_a_range(alice, bob, dm_id):
    attachment = send_attachment(alice, dm_id, b"0123456789")

    response = download_file(bob, attachment["url"], {"Range": "bytes=2-4"})

    assert (response.status_code, response.data) == (206, b"234")


@pytest.mark.parametrize("name", ["page.html", "drawing.svg", "photo.png"])
def test_markup_is_never_served_inline(alice, dm_id, name):
    attachment = send_attachment(alice, dm_id, b'<svg xmlns="http://www.w3.org/2000/svg"/>', name)

    headers = download_file(alice, attachment["url"]).headers

    assert headers["Content-Type"] == "application/octet-stream"
    assert headers["Content-Disposition"].startswith("attachment;")
    assert headers["X-Content-Type-Options"] == "nosniff"


def test_name_is_percent_encoded_in_the_header(alice, dm_id):
    attachment = send_attachment(alice, dm_id, name='é";.txt')

    headers = download_file(alice, attachment["url"]).headers

    assert headers["Content-Disposition"] == "attachment; filename*=UTF-8''%C3%A9%22%3B.txt"


def test_shared_list_holds_the_sent_attachments_of_one_category(alice, bob, dm_id):
    send_attachment(alice, dm_id, encode_image(), "sent.jpg")
    upload_file(alice, dm_id, encode_image(), "unsent.jpg")
    send_attachment(alice, dm_id, name="notes.txt")

    assert get_shared_page(bob, dm_id, category="media") == (["sent.jpg"], None)


def test_shared_list_is_paged_newest_first(alice, dm_id):
    for name in "abc":
        send_attachment(alice, dm_id, name=name)

    names, cursor = get_shared_page(alice, dm_id, category="files", limit=2)

    assert names == ["c", "b"]
    assert get_shared_page(alice, dm_id, category="files", cursor=cursor) == (["a"], None)
