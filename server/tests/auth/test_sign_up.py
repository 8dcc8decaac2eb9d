import pytest

from tests.support.clients import ApiClient, build_sign_up_body, get_error, get_json
from veranda.auth.service import SIGN_UP_ADDRESS_LIMIT


def sign_up(api_client, **overrides):
    return api_client.post("/auth/sign-up", build_sign_up_body("sam") | overrides)


def test_sign_up_returns_a_working_access_token(app, api_client):
    result = get_json(sign_up(api_client))

    current_user = ApiClient(app, result["tokens"]["accessToken"]).get("/users/me").json

    assert current_user == result["user"]


def test_sign_up_normalizes_username_and_email(api_client):
    user = get_json(sign_up(api_client, username=" @Sam.Hikes ", email=" Sam@Example.org"))["user"]

    assert (user["username"], user["email"]) == ("sam.hikes", "sam@example.org")


def test_display_name_length_counts_code_points(api_client):
    assert sign_up(api_client, displayName="🏕" * 32).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("username", "ab"),
        ("username", "a" * 33),
        ("username", "sam hikes"),
        ("displayName", "   "),
        ("displayName", "a\x00b"),
        pytest.param("displayName", "a\ud800", id="unpaired-surrogate"),
        ("email", "sam"),
        ("password", "short"),
    ],
)
def test_sign_up_names_the_invalid_field(api_client, field, value):
    response = sign_up(api_client, **{field: value})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json["fieldErrors"]) == [field]


def test_sign_up_rejects_a_taken_username(api_client, alice):
    assert get_error(sign_up(api_client, username="ALICE")) == (409, "username_taken")


def test_sign_up_rejects_a_registered_email(api_client, alice):
    assert get_error(sign_up(api_client, email=alice.email)) == (409, "email_taken")


def test_first_user_is_not_an_admin(api_client):
    assert get_json(sign_up(api_client))["user"]["isAdmin"] is False


def test_sign_up_is_rate_limited_per_address(api_client):
    for _ in range(SIGN_UP_ADDRESS_LIMIT.count):
        sign_up(api_client)

    assert get_error(sign_up(api_client)) == (429, "rate_limited")
