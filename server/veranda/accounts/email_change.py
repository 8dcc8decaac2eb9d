from sqlalchemy.exc import IntegrityError

from veranda.accounts.mailed_codes import (
    CODE_ATTEMPT_LIMIT,
    CODE_RECIPIENT_LIMIT,
    consume_mailed_code,
    mail_code,
    revoke_mailed_codes,
)
from veranda.accounts.models import MailedCodePurpose
from veranda.accounts.passwords import require_current_password
from veranda.accounts.schemas import ChangeEmailRequest, EmailChangeResult
from veranda.auth.errors import EmailTakenError
from veranda.core.adapters import get_adapters
from veranda.core.database import db
from veranda.core.rate_limits import enforce_rate_limit
from veranda.core.settings import get_settings
from veranda.durable_tasks.service import enqueue_durable_task
from veranda.mail.tasks import send_mail
from veranda.users.models import User
from veranda.users.schemas import CurrentUser
from veranda.users.service import lock_user


def change_email(user_id: str, body: ChangeEmailRequest) -> EmailChangeResult:
    """Mail a confirmation code to the new address. Without mail, change the address at once."""
    user = lock_user(user_id)
    require_current_password(user, body.password)
    is_confirmation_required = get_adapters().mailer is not None
    if is_confirmation_required:
        enforce_rate_limit(CODE_RECIPIENT_LIMIT, body.email)
        mail_code(user_id, MailedCodePurpose.EMAIL_CHANGE, body.email)
    elif body.email != user.email:
        set_email(user, body.email, is_verified=False)
    return EmailChangeResult(
        user=CurrentUser.model_validate(user), is_confirmation_required=is_confirmation_required
    )


def confirm_email(user_id: str, code: str) -> CurrentUser:
    enforce_rate_limit(CODE_ATTEMPT_LIMIT, user_id)
    user = lock_user(user_id)
    email = consume_mailed_code(user_id, MailedCodePurpose.EMAIL_CHANGE, code).email
    if user.email and user.email != email:
        mail_change_notice(user.email, user.username)
    set_email(user, email, is_verified=True)
    return CurrentUser.model_validate(user)


def set_email(user: User, email: str, *, is_verified: bool) -> None:
    user.email = email
    user.is_email_verified = is_verified
    try:
        db.session.flush()
    except IntegrityError:
        raise EmailTakenError("email is already registered") from None
    revoke_mailed_codes(user.id)


def mail_change_notice(previous_email: str, username: str) -> None:
    server_name = get_settings().server_name
    body = (
        f"The account @{username} on {server_name} no longer uses this address.\n\n"
        "If you didn't make this change, contact the server's admin."
    )
    subject = f"Your email on {server_name} was changed"
    enqueue_durable_task(send_mail.s(previous_email, subject, body))
