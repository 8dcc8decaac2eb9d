"""Sends through Flask-Mail to mailpit, a real SMTP server."""

import ssl
import subprocess
from contextlib import ExitStack

import pytest
import requests
from pydantic import SecretStr

from tests.support.mail import extract_code
from tests.support.processes import (
    find_free_port,
    is_port_open,
    require_program,
    run_process,
    wait_until,
)
from veranda.core.settings import MailSecurity
from veranda.mail.smtp import SmtpMailer, init_flask_mail
from veranda.mail.tasks import send_mail


@pytest.fixture
def certificate_options(tmp_path, monkeypatch):
    """mailpit's options for a self-signed certificate that this process trusts."""
    certificate_path, key_path = tmp_path / "certificate.pem", tmp_path / "key.pem"
    command = [require_program("openssl"), "req", "-x509", "-newkey", "rsa:2048", "-nodes"]
    command += ["-subj", "/CN=mailpit", "-addext", "subjectAltName=IP:127.0.0.1"]
    subprocess.run([*command, "-out", certificate_path, "-keyout", key_path], check=True)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    return [f"--smtp-tls-cert={certificate_path}", f"--smtp-tls-key={key_path}"]


@pytest.fixture
def start_mailpit(app, settings, set_mailer, certificate_options, tmp_path):
    """A function that starts mailpit as the app's mail server and returns its API's URL."""

    def start_mailpit(security=MailSecurity.STARTTLS):
        settings.mail_server, settings.mail_port = "127.0.0.1", find_free_port()
        settings.mail_security = security
        settings.mail_username, settings.mail_password = "veranda", SecretStr("secret")
        settings.mail_sender = "Riverside <chat@example.org>"
        init_flask_mail(app, settings)
        set_mailer(SmtpMailer())
        (tmp_path / "users").write_text("veranda:secret")
        http_port = find_free_port()
        command = [require_program("mailpit"), "--disable-version-check", "--smtp-disable-rdns"]
        command += [f"--smtp=127.0.0.1:{settings.mail_port}", f"--listen=127.0.0.1:{http_port}"]
        command += [f"--smtp-auth-file={tmp_path / 'users'}"]
        if security == MailSecurity.NONE:
            command += ["--smtp-auth-allow-insecure"]
        else:
            command += [f"--smtp-require-{security}", *certificate_options]
        processes.enter_context(run_process(command, port=http_port))
        wait_until(lambda: is_port_open(settings.mail_port))
        return f"http://127.0.0.1:{http_port}/api/v1"

    with ExitStack() as processes:
        yield start_mailpit


def fetch_latest_message(api_url):
    return requests.get(f"{api_url}/message/latest").json()


@pytest.mark.parametrize("security", MailSecurity)
def test_message_is_delivered(start_mailpit, security):
    api_url = start_mailpit(security)

    send_mail("sam@example.org", "Grüße", "Hello 🏕")

    message = fetch_latest_message(api_url)
    assert message["From"] == {"Name": "Riverside", "Address": "chat@example.org"}
    assert (message["Subject"], message["Text"].strip()) == ("Grüße", "Hello 🏕")


def test_line_break_in_the_subject_adds_no_header(start_mailpit):
    api_url = start_mailpit()

    send_mail("sam@example.org", "Hello\r\nBcc: eve@example.org", "Body")

    assert fetch_latest_message(api_url)["Subject"] == "Hello Bcc: eve@example.org"


def test_untrusted_certificate_is_refused(app, start_mailpit, monkeypatch):
    start_mailpit()
    monkeypatch.delenv("SSL_CERT_FILE")

    with app.app_context(), pytest.raises(ssl.SSLCertVerificationError):
        SmtpMailer().send("sam@example.org", "Subject", "Body")


def test_delivered_code_resets_the_password(api_client, alice, task_queue, start_mailpit):
    api_url = start_mailpit()
    api_client.post("/auth/password-reset/code", {"email": alice.email})
    task_queue.run_tasks()
    code = extract_code(fetch_latest_message(api_url)["Text"])

    body = {"email": alice.email, "code": code, "newPassword": "a new passphrase"}

    assert api_client.post("/auth/password-reset", body).status_code == 200
