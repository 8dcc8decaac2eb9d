import pytest
from sqlalchemy import insert

from tests.support.clients import get_json
from veranda.channels.models import Channel, ChannelOverride
from veranda.communities.models import Membership
from veranda.core.database import db
from veranda.core.ids import generate_id
from veranda.scopes.models import Scope
from veranda.users.models import User

MEMBER_COUNT = 10_000
CHANNEL_COUNT = 200


def insert_members(community_id):
    user_ids = [generate_id() for _ in range(MEMBER_COUNT)]
    users = [
        {"id": user_id, "username": user_id, "display_name": user_id, "password_hash": ""}
        for user_id in user_ids
    ]
    db.session.execute(insert(User), users)
    memberships = [{"community_id": community_id, "user_id": user_id} for user_id in user_ids]
    db.session.execute(insert(Membership), memberships)


def insert_channels(community_id):
    channel_ids = [generate_id() for _ in range(CHANNEL_COUNT)]
    db.session.execute(insert(Scope), [{"id": channel_id} for channel_id in channel_ids])
    db.session.add_all(
        Channel(
            id=channel_id,
            community_id=community_id,
            name=channel_id,
            kind="text",
            position=position,
            overrides=[ChannelOverride(role_id=community_id, allow=[], deny=["attach_files"])],
        )
        for position, channel_id in enumerate(channel_ids)
    )


@pytest.mark.parametrize("path_template", ["{community}", "{community}/members", "/sync"])
def test_query_count_does_not_grow_with_channels_or_members(
    app, bob, community, count_queries, path_template
):
    path = path_template.format(community=community.path)
    expected_count = count_queries(lambda: get_json(bob.get(path)))
    with app.app_context():
        insert_members(community.id)
        insert_channels(community.id)
        db.session.commit()

    assert count_queries(lambda: get_json(bob.get(path))) == expected_count
