from tests.support.clients import PASSWORD, get_error
from veranda.accounts.passwords import PASSWORD_CHECK_LIMIT

NEW_PASSWORD = "a new passphrase"


def change_password(user, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return user.put("/account/password", body)


def test_new_password_replaces_the_previous_one(alice, sign_in):
    change_password(alice)

    assert sign_in(alice.email, NEW_PASSWORD).status_code == 200
    assert sign_in(alice.email, PASSWORD).status_code == 403


def test_wrong_current_password_is_not_a_401(alice):
    assert get_error(change_password(alice, "wrong")) == (403, "wrong_password")


def test_password_change_ends_only_the_other_auth_sessions(alice):
    other_device = alice.sign_in_on_new_device()

    change_password(alice)

    assert other_device.get("/users/me").status_code == 401
    assert alice.get("/users/me").status_code == 200


def test_current_password_checks_are_rate_limited(alice):
    for _ in range(PASSWORD_CHECK_LIMIT.count):
        change_password(alice, "wrong")

    assert get_error(change_password(alice)) == (429, "rate_limited")
