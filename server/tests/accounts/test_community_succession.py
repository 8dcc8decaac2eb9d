from tests.support.clients import get_json
from tests.support.communities import CommunityFactory
from veranda.communities.models import Community
from veranda.core.database import db


def build_choices(community, new_owner_id):
    return [{"communityId": community.id, "newOwnerId": new_owner_id}]


def test_chosen_member_becomes_the_owner(alice, carol, community, delete_account):
    community.add_member(carol)

    delete_account(alice, ownedCommunities=build_choices(community, carol.id))

    assert community.get_view(carol)["ownerId"] == carol.id


def test_community_is_deleted_when_the_owner_chooses_so(alice, bob, community, delete_account):
    delete_account(alice, ownedCommunities=build_choices(community, None))

    assert get_json(bob.get("/communities"))["items"] == []


def test_highest_role_inherits_without_a_choice(alice, carol, community, delete_account):
    community.add_member(carol, community.create_role())

    delete_account(alice)

    assert community.get_view(carol)["ownerId"] == carol.id


def test_choice_of_a_non_member_does_not_block_deletion(
    alice, bob, carol, community, delete_account
):
    delete_account(alice, ownedCommunities=build_choices(community, carol.id))

    assert community.get_view(bob)["ownerId"] == bob.id


def test_community_without_other_members_is_deleted(app, alice, delete_account):
    community = CommunityFactory(alice)

    delete_account(alice)

    with app.app_context():
        assert db.session.get(Community, community.id) is None


def test_choice_of_a_member_who_is_not_the_owner_is_ignored(alice, bob, community, delete_account):
    delete_account(bob, ownedCommunities=build_choices(community, None))

    assert community.get_view(alice)["ownerId"] == alice.id
