from tests.support.clients import PASSWORD, get_json


def list_devices(user):
    return get_json(user.get("/account/devices"))["items"]


def get_current_device(user):
    return next(device for device in list_devices(user) if device["isCurrent"])


def test_devices_are_listed_newest_first(api_client, alice, bob):
    body = {"email": alice.email, "password": PASSWORD, "deviceName": "Pixel 9"}
    api_client.post("/auth/sign-in", body)

    devices = [(device["name"], device["isCurrent"]) for device in list_devices(alice)]

    assert devices == [("Pixel 9", False), ("", True)]


def test_token_refresh_updates_last_use(api_client, alice):
    previous_last_use = get_current_device(alice)["lastUsedAt"]

    api_client.post("/auth/refresh", {"refreshToken": alice.refresh_token})

    assert get_current_device(alice)["lastUsedAt"] > previous_last_use


def test_remote_sign_out_revokes_tokens_and_closes_the_socket(alice):
    other_device = alice.sign_in_on_new_device()
    socket = other_device.connect_socket()

    alice.delete(f"/account/devices/{get_current_device(other_device)['id']}")

    assert other_device.get("/users/me").status_code == 401
    assert not socket.is_connected()


def test_device_of_another_user_cannot_be_signed_out(alice, bob):
    alice.delete(f"/account/devices/{get_current_device(bob)['id']}")

    assert bob.get("/users/me").status_code == 200


def test_signing_out_other_devices_keeps_the_current_one(alice):
    alice.sign_in_on_new_device()

    alice.delete("/account/devices")

    assert [device["isCurrent"] for device in list_devices(alice)] == [True]
