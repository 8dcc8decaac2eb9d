from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from pydantic import ValidationError
from sqlalchemy import select

from dev.app import DevelopmentSettings
from tests.support.mail import extract_code
from tests.support.transactions import run_interleaved
from veranda.accounts.models import MailedCode
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.durable_tasks.models import DurableTask
from veranda.durable_tasks.tasks import MAX_RETRY_DELAY_SECONDS, run_next_durable_task
from veranda.mail.tasks import send_mail


@pytest.fixture
def mailer(set_mailer):
    mailer = Mock()
    set_mailer(mailer)
    return mailer


def request_reset_code(user):
    user.post("/auth/password-reset/code", {"email": user.email})


def run_schedule(task_queue, run_count=1):
    """Run the periodic task, with enough time between runs for any retry to be due."""
    with time_machine.travel(get_utc_now()) as clock:
        for _ in range(run_count):
            task_queue.enqueue(run_next_durable_task.s(), 0)
            task_queue.run_tasks()
            clock.shift(timedelta(seconds=MAX_RETRY_DELAY_SECONDS))


def test_mail_is_sent_after_the_queue_is_lost(alice, mailer, task_queue):
    request_reset_code(alice)

    task_queue.signatures.clear()
    run_schedule(task_queue)

    assert mailer.send.call_args.args[0] == alice.email


def test_failed_delivery_is_retried(alice, mailer, task_queue):
    mailer.send.side_effect = [ConnectionRefusedError, None]
    request_reset_code(alice)

    run_schedule(task_queue, run_count=3)

    assert mailer.send.call_count == 2


def test_code_of_a_retried_mail_works(alice, mailer, task_queue):
    mailer.send.side_effect = [ConnectionRefusedError, None]
    request_reset_code(alice)

    run_schedule(task_queue, run_count=2)

    code = extract_code(mailer.send.call_args.args[2])
    body = {"email": alice.email, "code": code, "newPassword": "a new passphrase"}
    assert alice.post("/auth/password-reset", body).status_code == 200


def test_undelivered_code_is_not_stored(app, alice, mailer, task_queue):
    mailer.send.side_effect = ConnectionRefusedError
    request_reset_code(alice)

    run_schedule(task_queue)

    with app.app_context():
        arguments = db.session.scalars(select(DurableTask.arguments)).one()
    assert extract_code(mailer.send.call_args.args[2]) not in str(arguments)


def test_failing_delivery_is_abandoned(alice, mailer, task_queue):
    mailer.send.side_effect = ConnectionRefusedError
    request_reset_code(alice)

    run_schedule(task_queue, run_count=send_mail.max_retries + 2)

    assert mailer.send.call_count == send_mail.max_retries + 1


def test_only_one_durable_task_runs_at_a_time(app, alice, bob):
    request_reset_code(alice)
    request_reset_code(bob)

    run_interleaved(
        app,
        run_next_durable_task,
        run_next_durable_task,
        pause_after="veranda.durable_tasks.tasks.attempt_task",
    )

    with app.app_context():
        assert db.session.scalars(select(MailedCode.user_id)).all() == [alice.id]


def test_mail_server_requires_a_sender():
    with pytest.raises(ValidationError, match="required when MAIL_SERVER is set"):
        DevelopmentSettings(mail_server="127.0.0.1")
