from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select, update

from veranda.accounts.errors import InvalidMailedCodeError
from veranda.accounts.models import MailedCode, MailedCodePurpose
from veranda.auth.codes import generate_code, hash_code
from veranda.core.clock import get_utc_now
from veranda.core.database import IdExpression, db
from veranda.core.rate_limits import RateLimit
from veranda.core.settings import get_settings
from veranda.durable_tasks.service import enqueue_durable_task
from veranda.mail.tasks import MAX_MAIL_RETRIES, send_mail
from veranda.users.service import lock_user

CODE_LIFETIME_MINUTES = 30
CODE_RECIPIENT_LIMIT = RateLimit("mailed_code_recipient", count=5, minutes=30)
CODE_ATTEMPT_LIMIT = RateLimit("mailed_code_attempt", count=10, minutes=10)
ACTION_BY_PURPOSE = {
    MailedCodePurpose.PASSWORD_RESET: "Reset your password",
    MailedCodePurpose.EMAIL_CHANGE: "Confirm your email",
}


def mail_code(user_id: str, purpose: MailedCodePurpose, email: str) -> None:
    """Store a request for a code, which `revoke_mailed_codes` also cancels."""
    if lock_user(user_id).is_deleted:
        return
    db.session.merge(
        MailedCode(
            user_id=user_id,
            purpose=purpose,
            email=email,
            code_hash=None,
            expires_at=get_utc_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    enqueue_durable_task(send_requested_code.s(user_id, purpose))


@shared_task(max_retries=MAX_MAIL_RETRIES)
def send_requested_code(user_id: str, purpose: str) -> None:
    """The code is generated here, so that it is in no stored task's arguments."""
    unsent_request = {"user_id": user_id, "purpose": purpose, "code_hash": None}
    email = db.session.scalar(select(MailedCode.email).filter_by(**unsent_request))
    if email is None:
        return
    code = generate_code(group_count=2)
    subject = f"{ACTION_BY_PURPOSE[MailedCodePurpose(purpose)]} on {get_settings().server_name}"
    body = (
        f"{subject} by entering this code in the Veranda app:\n\n{code}\n\n"
        f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, you can ignore this message."
    )
    send_mail.run(email, subject, body)
    # The row is not locked while the mail server responds, so it may now name another address.
    db.session.execute(
        update(MailedCode)
        .filter_by(**unsent_request, email=email)
        .values(code_hash=hash_code(code))
    )


def consume_mailed_code(user_id: IdExpression, purpose: MailedCodePurpose, code: str) -> MailedCode:
    mailed_code = db.session.scalar(
        delete(MailedCode)
        .where(
            MailedCode.user_id == user_id,
            MailedCode.purpose == purpose,
            MailedCode.code_hash == hash_code(code),
            MailedCode.expires_at > get_utc_now(),
        )
        .returning(MailedCode)
    )
    if mailed_code is None:
        raise InvalidMailedCodeError("code is incorrect, used or expired")
    return mailed_code


def revoke_mailed_codes(user_id: str) -> None:
    db.session.execute(delete(MailedCode).where(MailedCode.user_id == user_id))
