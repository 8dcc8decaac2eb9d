from celery import shared_task

from veranda.core.adapters import get_adapters

# The last retry is after about 20 minutes, when a mailed code is still valid.
MAX_MAIL_RETRIES = 7


@shared_task(max_retries=MAX_MAIL_RETRIES)
def send_mail(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message, if the server has mail. Pass it to `enqueue_durable_task`."""
    mailer = get_adapters().mailer
    if mailer:
        # A line break in `subject` would start a new header.
        mailer.send(recipient, " ".join(subject.split()), body)
