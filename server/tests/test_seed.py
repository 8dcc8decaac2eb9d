from dev.seed import seed_database
from dev.seed.people import PASSWORD
from tests.support.clients import UserClient, get_json


def seed_and_sign_in(app, api_client):
    with app.app_context():
        seed_database()
    body = {"email": "sam.hikes@example.org", "password": PASSWORD}
    return UserClient(app, get_json(api_client.post("/auth/sign-in", body)))


def test_seeding_again_changes_nothing(app, api_client):
    conversations = seed_and_sign_in(app, api_client).get("/conversations").json["items"]

    reseeded = seed_and_sign_in(app, api_client).get("/conversations").json["items"]

    assert reseeded == conversations != []
