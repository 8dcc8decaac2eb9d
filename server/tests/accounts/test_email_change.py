from tests.support.clients import PASSWORD, get_error, get_json
from tests.support.mail import extract_code
from tests.support.transactions import run_interleaved
from veranda.durable_tasks.tasks import run_next_durable_task

NEW_EMAIL = "new@example.org"


def change_email(user, email=NEW_EMAIL, password=PASSWORD):
    return user.put("/account/email", {"email": email, "password": password})


def confirm_email(user, code):
    return user.post("/account/email/confirm", {"code": code})


def test_email_is_unchanged_until_it_is_confirmed(alice):
    result = get_json(change_email(alice))

    assert (result["isConfirmationRequired"], result["user"]["email"]) == (True, alice.email)


def test_confirmed_email_signs_in(alice, read_mailed_code, sign_in):
    change_email(alice)

    confirm_email(alice, read_mailed_code())

    assert sign_in(NEW_EMAIL, PASSWORD).status_code == 200


def test_code_goes_to_the_new_address_and_a_notice_to_the_previous_one(
    alice, read_mailed_code, task_queue, sent_mail
):
    change_email(alice)

    confirm_email(alice, read_mailed_code())
    task_queue.run_tasks()

    assert [(mail.recipient, mail.subject) for mail in sent_mail] == [
        (NEW_EMAIL, "Confirm your email on Riverside"),
        (alice.email, "Your email on Riverside was changed"),
    ]


def test_wrong_code_is_refused(alice):
    change_email(alice)

    assert get_error(confirm_email(alice, "AAAA-AAAA")) == (403, "invalid_mailed_code")


def test_email_change_requires_the_password(alice):
    assert get_error(change_email(alice, password="wrong")) == (403, "wrong_password")


def test_email_of_another_account_is_refused(alice, bob, read_mailed_code):
    change_email(alice, bob.email)

    assert get_error(confirm_email(alice, read_mailed_code())) == (409, "email_taken")


def test_email_change_revokes_a_reset_code_sent_to_the_previous_address(
    api_client, alice, read_mailed_code
):
    api_client.post("/auth/password-reset/code", {"email": alice.email})
    body = {"email": NEW_EMAIL, "code": read_mailed_code(), "newPassword": "a new passphrase"}

    change_email(alice)
    confirm_email(alice, read_mailed_code())

    assert get_error(api_client.post("/auth/password-reset", body)) == (403, "invalid_mailed_code")


def test_password_change_cancels_a_code_that_is_not_yet_mailed(alice, task_queue, sent_mail):
    change_email(alice)

    alice.put("/account/password", {"currentPassword": PASSWORD, "newPassword": "a new passphrase"})
    task_queue.run_tasks()

    assert sent_mail == []


def test_code_does_not_confirm_an_address_requested_during_its_delivery(app, alice, sent_mail):
    change_email(alice)

    run_interleaved(
        app,
        run_next_durable_task,
        lambda: change_email(alice, "other@example.org"),
        pause_after="veranda.accounts.mailed_codes.generate_code",
    )

    response = confirm_email(alice, extract_code(sent_mail[0].body))
    assert get_error(response) == (403, "invalid_mailed_code")


def test_server_without_mail_changes_the_email_at_once(alice, set_mailer):
    set_mailer(None)

    result = get_json(change_email(alice))

    assert (result["isConfirmationRequired"], result["user"]["email"]) == (False, NEW_EMAIL)
