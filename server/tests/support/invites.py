from tests.support.clients import get_json


def create_invite(community, creator=None, *, expiry="seven_days", max_uses=None):
    body = {"expiry": expiry, "maxUses": max_uses}
    return get_json((creator or community.owner).post(f"{community.path}/invites", body))


def redeem_invite(user, invite):
    return user.post(f"/invites/{invite['code']}/redeem")


def list_invites(community, viewer):
    return get_json(viewer.get(f"{community.path}/invites"))["items"]
