import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from veranda.core.settings import MailSecurity, Settings

SMTP_TIMEOUT_SECONDS = 30


def init_flask_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_security == MailSecurity.STARTTLS,
        MAIL_USE_SSL=settings.mail_security == MailSecurity.TLS,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_sender,
    )
    Mail(app)


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def configure_host(self) -> smtplib.SMTP:
        context = ssl.create_default_context()
        address = (self.mail.server, self.mail.port)
        host = (
            smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
            if self.mail.use_ssl
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if self.mail.use_tls:
            host.starttls(context=context)
        if self.mail.username:
            host.login(self.mail.username, self.mail.password)
        return host


class SmtpMailer:
    """Sends through the server that `init_flask_mail` configured."""

    def send(self, recipient: str, subject: str, body: str) -> None:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject, [recipient], body))
