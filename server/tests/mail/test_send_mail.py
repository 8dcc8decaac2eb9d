from unittest.mock import Mock

import pytest
from pydantic import ValidationError

from dev.app import DevelopmentSettings
from veranda.mail.tasks import send_mail


def test_failed_delivery_is_retried(set_mailer):
    mailer = Mock()
    mailer.send.side_effect = [ConnectionRefusedError, None]
    set_mailer(mailer)

    result = send_mail.s("sam@example.org", "Subject", "Body").apply()

    assert (result.state, mailer.send.call_count) == ("SUCCESS", 2)


def test_mail_server_requires_a_sender():
    with pytest.raises(ValidationError, match="required when MAIL_SERVER is set"):
        DevelopmentSettings(mail_server="127.0.0.1")
