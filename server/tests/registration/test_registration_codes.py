from datetime import timedelta

import pytest
import time_machine

from tests.support.clients import build_sign_up_body, get_error
from veranda.core.clock import get_utc_now
from veranda.core.settings import RegistrationMode, Settings


def sign_up(api_client, username, code):
    return api_client.post("/auth/sign-up", build_sign_up_body(username, inviteCode=code))


@pytest.fixture
def code(settings, run_admin_command):
    """A code of a closed server, valid for two uses and one day."""
    settings.registration_mode = RegistrationMode.CLOSED
    return run_admin_command("create-registration-code", "--uses=2", "--days=1").output.strip()


def test_registration_is_closed_by_default():
    assert Settings.model_fields["registration_mode"].default == RegistrationMode.CLOSED


@pytest.mark.parametrize("mode", [RegistrationMode.INVITE, RegistrationMode.CLOSED])
def test_sign_up_requires_a_code(api_client, settings, mode):
    settings.registration_mode = mode

    assert get_error(sign_up(api_client, "sam", None)) == (403, "registration_closed")


@pytest.mark.parametrize("mode", [RegistrationMode.INVITE, RegistrationMode.CLOSED])
def test_registration_code_admits_a_newcomer(api_client, settings, code, mode):
    settings.registration_mode = mode

    assert sign_up(api_client, "sam", code).status_code == 201


def test_unknown_code_is_refused(api_client, code):
    assert get_error(sign_up(api_client, "sam", "AAAA")) == (403, "invalid_registration_code")


def test_code_admits_only_its_number_of_uses(api_client, code):
    statuses = [sign_up(api_client, name, code).status_code for name in ("sam", "maya", "theo")]

    assert statuses == [201, 201, 403]


def test_refused_sign_up_consumes_no_use(api_client, code):
    statuses = [sign_up(api_client, name, code).status_code for name in ("sam", "sam", "theo")]

    assert statuses == [201, 409, 201]


def test_code_expires(api_client, code):
    with time_machine.travel(get_utc_now() + timedelta(days=1)):
        response = sign_up(api_client, "sam", code)

    assert get_error(response) == (403, "invalid_registration_code")
