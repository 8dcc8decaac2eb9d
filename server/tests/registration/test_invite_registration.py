import pytest

from tests.support.clients import UserClient, build_sign_up_body, get_error, get_json
from tests.support.invites import create_invite
from veranda.core.settings import RegistrationMode

REFUSED = (403, "invalid_registration_code")


@pytest.fixture
def sign_up(api_client, settings):
    def sign_up(mode, invite, username="sam"):
        settings.registration_mode = mode
        body = build_sign_up_body(username, inviteCode=invite["code"])
        return api_client.post("/auth/sign-up", body)

    return sign_up


def test_invite_mode_admits_a_newcomer_into_the_community(app, community, sign_up):
    response = sign_up(RegistrationMode.INVITE, create_invite(community))

    assert community.get_member(UserClient(app, get_json(response)))


def test_sign_up_consumes_a_use_of_the_invite(community, sign_up):
    invite = create_invite(community, max_uses=1)
    get_json(sign_up(RegistrationMode.INVITE, invite))

    assert get_error(sign_up(RegistrationMode.INVITE, invite, "maya")) == REFUSED


def test_closed_mode_refuses_a_members_invite(community, sign_up):
    assert get_error(sign_up(RegistrationMode.CLOSED, create_invite(community))) == REFUSED


def test_closed_mode_admits_with_a_server_admins_invite(community, sign_up, run_admin_command):
    run_admin_command("set-admin", community.owner.username)

    assert sign_up(RegistrationMode.CLOSED, create_invite(community)).status_code == 201


def test_invite_of_a_suspended_member_admits_nobody(community, sign_up, run_admin_command):
    invite = create_invite(community)
    run_admin_command("suspend-user", community.owner.username)

    assert get_error(sign_up(RegistrationMode.INVITE, invite)) == REFUSED
