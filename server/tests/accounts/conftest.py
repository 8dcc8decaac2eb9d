import pytest

from tests.support.clients import PASSWORD, get_json
from tests.support.mail import extract_code


@pytest.fixture
def read_mailed_code(task_queue, sent_mail):
    """A function that returns the code in the newest mail."""

    def read_mailed_code():
        task_queue.run_tasks()
        return extract_code(sent_mail[-1].body)

    return read_mailed_code


@pytest.fixture
def sign_in(api_client):
    return lambda email, password: api_client.post(
        "/auth/sign-in", {"email": email, "password": password}
    )


@pytest.fixture
def delete_account(task_queue):
    """A function that deletes a user's account and runs the job to completion."""

    def delete_account(user, **fields):
        get_json(user.delete("/account", {"password": PASSWORD, **fields}))
        task_queue.run_tasks()

    return delete_account
