from io import BytesIO

from tests.support.clients import get_json
from veranda.core.urls import API_PREFIX


def post_upload(user, scope_id, content=b"notes", name="notes.txt", **fields):
    data = {"file": (BytesIO(content), "upload"), "name": name, **fields}
    return user.request("POST", f"/scopes/{scope_id}/attachments", data=data)


def upload_file(user, scope_id, *args, **fields):
    """Return the unsent attachment."""
    return get_json(post_upload(user, scope_id, *args, **fields))


def send_file(user, scope_id, *args, **fields):
    """Return a stored message with one attachment."""
    upload = upload_file(user, scope_id, *args, **fields)
    return user.send_message(scope_id, "", attachmentIds=[upload["id"]])


def send_attachment(user, scope_id, *args, **fields):
    """Return the attachment of a stored message."""
    return send_file(user, scope_id, *args, **fields)["attachments"][0]


def download_file(client, url, headers=None):
    return client.request("GET", url.removeprefix(API_PREFIX), headers, buffered=True)
