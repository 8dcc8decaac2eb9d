from celery import shared_task

from veranda.core.adapters import get_adapters


@shared_task(autoretry_for=(OSError,), max_retries=5, retry_backoff=10)
def send_mail(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message. Does nothing on a server without mail."""
    mailer = get_adapters().mailer
    if mailer:
        # A line break in `subject` would start a new header.
        mailer.send(recipient, " ".join(subject.split()), body)
