from tests.support.clients import get_json
from veranda.communities.membership import add_member
from veranda.core.database import commit_transaction


class CommunityFactory:
    """Creates a community, and then members, roles, channels and overrides in it as its owner."""

    def __init__(self, owner, name="Ridge Trail Club"):
        community = get_json(owner.post("/communities", {"name": name}))
        self.owner = owner
        self.name = name
        self.id = self.everyone_role_id = community["id"]
        self.path = f"/communities/{self.id}"
        self.general_id, self.voice_id = (channel["id"] for channel in community["channels"])

    def add_member(self, user, *role_ids):
        with user.app.app_context():
            add_member(self.id, user.id)
            commit_transaction()
        for role_id in role_ids:
            self.assign_role(user, role_id)

    def create_role(self, *permissions, name="Guides"):
        """Return the role's id. Each new role is below the earlier ones."""
        body = {"name": name, "color": "green", "permissions": permissions}
        return get_json(self.owner.post(f"{self.path}/roles", body))["id"]

    def assign_role(self, user, role_id):
        get_json(self.owner.put(f"{self.path}/members/{user.id}/roles/{role_id}"))

    def grant_permissions(self, user, *permissions):
        """Assign a new role to `user`, and return its id."""
        role_id = self.create_role(*permissions)
        self.assign_role(user, role_id)
        return role_id

    def create_channel(self, name="trips", kind="text", **fields):
        """Return the channel's id."""
        body = {"name": name, "kind": kind, **fields}
        return get_json(self.owner.post(f"{self.path}/channels", body))["id"]

    def set_override(self, channel_id, role_id, *, allow=(), deny=()):
        path = f"{self.path}/channels/{channel_id}/overrides/{role_id}"
        get_json(self.owner.put(path, {"allow": allow, "deny": deny}))

    def get_view(self, viewer):
        """Return the community as `viewer` receives it."""
        return get_json(viewer.get(self.path))

    def get_channel(self, viewer, channel_id):
        """Return None if `viewer` may not view the channel."""
        channels = self.get_view(viewer)["channels"]
        return next((channel for channel in channels if channel["id"] == channel_id), None)

    def get_member(self, user, viewer=None):
        """Return None if `user` is not a member."""
        response = (viewer or self.owner).get(f"{self.path}/members/by-ids", ids=user.id)
        return next(iter(get_json(response)["items"]), None)
