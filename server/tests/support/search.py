from tests.support.clients import get_json


def search_bodies(user, path, **query):
    """Return the bodies that a search finds in the scope, community or DMs at `path`."""
    results = get_json(user.get(f"{path}/search", **query))["items"]
    return [result["message"]["body"] for result in results]
