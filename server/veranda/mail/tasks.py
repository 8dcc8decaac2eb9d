from celery import shared_task

from veranda.core.adapters import get_adapters


# The last retry is after about 20 minutes, when a mailed code is still valid.
@shared_task(max_retries=7)
def send_mail(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message, if the server has mail. Pass it to `enqueue_durable_task`."""
    mailer = get_adapters().mailer
    if mailer:
        # A line break in `subject` would start a new header.
        mailer.send(recipient, " ".join(subject.split()), body)
