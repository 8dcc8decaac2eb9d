from datetime import datetime

from pydantic import Field

from veranda.accounts.models import DataExportState
from veranda.auth.schemas import DeviceName, NewPassword, Password, TypedCode
from veranda.communities.membership import MAX_COMMUNITIES_PER_USER
from veranda.core.schemas import Id, RequestSchema, Schema
from veranda.users.schemas import CurrentUser, Email


class ChangePasswordRequest(RequestSchema):
    current_password: Password
    new_password: NewPassword


class ChangeEmailRequest(RequestSchema):
    email: Email
    password: Password


class EmailChangeResult(Schema):
    user: CurrentUser
    # True when the email changes only after the mailed code is confirmed.
    is_confirmation_required: bool


class ConfirmEmailRequest(RequestSchema):
    code: TypedCode


class PasswordResetCodeRequest(RequestSchema):
    email: Email


class ResetPasswordRequest(RequestSchema):
    email: Email
    code: TypedCode
    new_password: NewPassword
    device_name: DeviceName = ""


class SignedInDevice(Schema):
    id: str
    name: str
    is_current: bool
    created_at: datetime
    last_used_at: datetime


class SignedInDevicePage(Schema):
    items: list[SignedInDevice]
    next_cursor: str | None


class DataExportSchema(Schema):
    state: DataExportState
    byte_count: int | None
    requested_at: datetime
    expires_at: datetime


class DataExportStatus(Schema):
    data_export: DataExportSchema | None


class DataExportLink(Schema):
    # Relative to the server's base URL. It needs no access token and expires within minutes.
    url: str


class DataExportDownloadQuery(RequestSchema):
    token: str


class OwnershipChoice(RequestSchema):
    community_id: Id
    # `None` deletes the community.
    new_owner_id: Id | None


class DeleteAccountRequest(RequestSchema):
    # Required unless the account has no password.
    password: Password | None = None
    owned_communities: list[OwnershipChoice] = Field(
        default_factory=list, max_length=MAX_COMMUNITIES_PER_USER
    )
