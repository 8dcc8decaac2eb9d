from tests.support.clients import get_json


def request_friendship(requester, addressee):
    return get_json(requester.post("/friendships", {"username": addressee.username}))


def create_friendship(requester, addressee):
    friendship = request_friendship(requester, addressee)
    return get_json(addressee.post(f"/friendships/{friendship['id']}/accept"))


def open_dm(user, partner):
    """Return the DM's id."""
    return get_json(user.post("/dms", {"userId": partner.id}))["id"]


def set_reaction(user, message, emoji, *, is_active=True):
    return user.put(f"/messages/{message['id']}/reaction", {"emoji": emoji, "isActive": is_active})
