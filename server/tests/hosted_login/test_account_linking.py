from tests.support.clients import get_json


def sign_in_with_claims(hosted_login, **claims):
    """Return the id of the user who is signed in, or None for a newcomer."""
    signed_in = get_json(hosted_login.sign_in(hosted_login.fetch_code(**claims)))["signedIn"]
    return signed_in and signed_in["user"]["id"]


def test_email_verified_on_both_sides_links_the_account(hosted_login, alice, run_admin_command):
    run_admin_command("verify-email", "alice")

    assert sign_in_with_claims(hosted_login, email=alice.email, email_verified=True) == alice.id


def test_email_unverified_by_the_provider_links_nothing(hosted_login, alice, run_admin_command):
    run_admin_command("verify-email", "alice")

    assert sign_in_with_claims(hosted_login, email=alice.email, email_verified=False) is None


def test_email_unverified_by_this_server_links_nothing(hosted_login, alice):
    assert sign_in_with_claims(hosted_login, email=alice.email, email_verified=True) is None


def test_reassigned_email_does_not_link_a_second_identity(hosted_login):
    claims = {"email": "sam@example.org", "email_verified": True}
    hosted_login.create_user(subject="former-member", **claims)

    assert sign_in_with_claims(hosted_login, subject="new-member", **claims) is None


def test_unverified_email_is_not_stored(hosted_login):
    assert hosted_login.create_user(email="sam@example.org").email is None


def test_email_of_an_unlinked_account_does_not_block_sign_up(hosted_login, alice):
    assert hosted_login.create_user(email=alice.email, email_verified=True).email is None
