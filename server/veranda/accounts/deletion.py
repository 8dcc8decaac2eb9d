"""Account deletion. The request anonymises the account; a task erases what it left behind."""

from celery import shared_task
from sqlalchemy import select

from veranda.accounts.erasure import erase_next_batch, erase_remaining_data
from veranda.accounts.mailed_codes import revoke_mailed_codes
from veranda.accounts.models import DeletionRequest, DeletionState
from veranda.accounts.passwords import require_current_password
from veranda.accounts.schemas import DeleteAccountRequest
from veranda.auth.models import AuthSession
from veranda.auth.sessions import end_auth_sessions
from veranda.core.background import enqueue_task
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.hosted_login.service import unlink_identities
from veranda.presence.service import publish_presence
from veranda.profiles.changes import publish_user_update
from veranda.users.models import PrivacyLevel, User
from veranda.users.service import get_user, lock_user

# No account can have this username, because it contains a hyphen.
DELETED_USERNAME = "deleted-user"
DELETED_DISPLAY_NAME = "Deleted user"


def delete_own_account(user_id: str, body: DeleteAccountRequest) -> None:
    user = get_user(user_id)
    if user.has_password:
        require_current_password(user, body.password)
    new_owner_ids = {choice.community_id: choice.new_owner_id for choice in body.owned_communities}
    request_deletion(user_id, new_owner_ids)


def request_deletion(user_id: str, new_owner_ids: dict[str, str | None]) -> None:
    user = lock_user(user_id)
    if user.is_deleted:
        return
    publish_presence(user_id, is_online=False)
    anonymise_user(user)
    publish_user_update(user)
    end_auth_sessions(AuthSession.user_id == user_id)
    revoke_mailed_codes(user_id)
    unlink_identities(user_id)
    db.session.add(DeletionRequest(user_id=user_id, new_owner_ids=new_owner_ids))
    enqueue_task(continue_deletion.s(user_id))


def anonymise_user(user: User) -> None:
    user.deleted_at = get_utc_now()
    user.username = DELETED_USERNAME
    user.display_name = DELETED_DISPLAY_NAME
    user.about = ""
    user.email = user.password_hash = None
    user.is_email_verified = user.is_admin = False
    user.dm_from = user.call_from = user.profile_visible_to = PrivacyLevel.NOBODY


@shared_task
def continue_deletion(user_id: str) -> None:
    """Erase one batch and enqueue the next, so that no chat stays locked for long."""
    request = db.session.scalar(
        select(DeletionRequest)
        .filter_by(user_id=user_id, state=DeletionState.REQUESTED)
        # Waits instead of skipping, because the holder may be the transaction of a killed worker.
        .with_for_update()
    )
    if request is None:
        return
    if erase_next_batch(user_id, request.new_owner_ids):
        enqueue_task(continue_deletion.s(user_id))
    else:
        erase_remaining_data(user_id)
        request.state = DeletionState.COMPLETED
        request.new_owner_ids = {}
