import pytest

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
