def test_list_users_returns_only_public_fields(alice, bob):
    assert alice.get("/users", ids=bob.id).json["items"] == [
        {
            "id": bob.id,
            "username": "bob",
            "displayName": "Bob",
            "avatarUrl": None,
            "isDeleted": False,
        }
    ]


def test_list_users_rejects_more_than_100_ids(alice):
    assert alice.get("/users", ids=",".join([alice.id] * 101)).status_code == 422
