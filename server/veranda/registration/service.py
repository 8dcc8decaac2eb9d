from datetime import timedelta

from sqlalchemy import update

from veranda.auth.codes import generate_code, hash_code
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.core.settings import RegistrationMode
from veranda.invites.models import Invite
from veranda.invites.redemption import find_usable_invite
from veranda.registration.errors import InvalidRegistrationCodeError, RegistrationClosedError
from veranda.registration.models import RegistrationCode


def create_registration_code(use_count: int, lifetime: timedelta) -> str:
    code = generate_code(group_count=3)
    db.session.add(
        RegistrationCode(
            code_hash=hash_code(code), remaining_uses=use_count, expires_at=get_utc_now() + lifetime
        )
    )
    return code


def admit_newcomer(registration_mode: RegistrationMode, code: str | None) -> Invite | None:
    """Raise unless `registration_mode` admits a newcomer who presents `code`.

    Returns:
        The community invite that `code` names, which the caller must redeem for the new user.
    """
    if registration_mode == RegistrationMode.OPEN:
        return None
    if not code:
        raise RegistrationClosedError(f"registration_mode is {registration_mode}")
    if consume_registration_code(code):
        return None
    invite = find_usable_invite(code)
    if invite and (registration_mode == RegistrationMode.INVITE or invite.creator.is_admin):
        return invite
    raise InvalidRegistrationCodeError("inviteCode does not admit a newcomer")


def consume_registration_code(code: str) -> bool:
    code_hash = db.session.scalar(
        update(RegistrationCode)
        .where(
            RegistrationCode.code_hash == hash_code(code),
            RegistrationCode.remaining_uses > 0,
            RegistrationCode.expires_at > get_utc_now(),
        )
        .values(remaining_uses=RegistrationCode.remaining_uses - 1)
        .returning(RegistrationCode.code_hash)
    )
    return code_hash is not None
