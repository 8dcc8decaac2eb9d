from tests.support.clients import get_json


def block_user(blocker, blocked):
    get_json(blocker.put(f"/blocks/{blocked.id}"))


def unblock_user(blocker, blocked):
    get_json(blocker.delete(f"/blocks/{blocked.id}"))


def set_privacy(user, setting, level):
    return get_json(user.patch("/users/me/privacy", {setting: level}))


def get_profile(viewer, user):
    return get_json(viewer.get(f"/users/{user.id}/profile"))


def update_profile(user, display_name="Alice", about=""):
    return user.put("/users/me/profile", {"displayName": display_name, "about": about})
