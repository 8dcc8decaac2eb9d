from apiflask import APIBlueprint, EmptySchema
from flask import Response

from veranda.accounts import deletion, devices, email_change, exports, passwords, schemas
from veranda.auth.guard import (
    allow_anonymous,
    get_client_address,
    get_current_identity,
    get_current_user_id,
)
from veranda.auth.schemas import SignInResult
from veranda.core.pagination import PageQuery
from veranda.users.schemas import CurrentUser

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/password-reset/code")
@allow_anonymous
@blueprint.input(schemas.PasswordResetCodeRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def request_password_reset(body: schemas.PasswordResetCodeRequest) -> str:
    passwords.request_password_reset(body.email, get_client_address())
    return ""


@blueprint.post("/auth/password-reset")
@allow_anonymous
@blueprint.input(schemas.ResetPasswordRequest, arg_name="body")
@blueprint.output(SignInResult)
def reset_password(body: schemas.ResetPasswordRequest) -> SignInResult:
    return passwords.reset_password(body, get_client_address())


@blueprint.put("/account/password")
@blueprint.input(schemas.ChangePasswordRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def change_password(body: schemas.ChangePasswordRequest) -> str:
    passwords.change_password(get_current_identity(), body)
    return ""


@blueprint.put("/account/email")
@blueprint.input(schemas.ChangeEmailRequest, arg_name="body")
@blueprint.output(schemas.EmailChangeResult)
def change_email(body: schemas.ChangeEmailRequest) -> schemas.EmailChangeResult:
    return email_change.change_email(get_current_user_id(), body)


@blueprint.post("/account/email/confirm")
@blueprint.input(schemas.ConfirmEmailRequest, arg_name="body")
@blueprint.output(CurrentUser)
def confirm_email(body: schemas.ConfirmEmailRequest) -> CurrentUser:
    return email_change.confirm_email(get_current_user_id(), body.code)


@blueprint.get("/account/devices")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.SignedInDevicePage)
def list_devices(query: PageQuery) -> schemas.SignedInDevicePage:
    return devices.list_devices(get_current_identity(), query)


@blueprint.delete("/account/devices")
@blueprint.output(EmptySchema, status_code=204)
def sign_out_other_devices() -> str:
    devices.sign_out_other_devices(get_current_identity())
    return ""


@blueprint.delete("/account/devices/<id:device_id>")
@blueprint.output(EmptySchema, status_code=204)
def sign_out_device(device_id: str) -> str:
    devices.sign_out_device(get_current_user_id(), device_id)
    return ""


@blueprint.get("/account/export")
@blueprint.output(schemas.DataExportStatus)
def get_data_export() -> schemas.DataExportStatus:
    return exports.get_export_status(get_current_user_id())


@blueprint.post("/account/export")
@blueprint.output(schemas.DataExportStatus, status_code=202)
def request_data_export() -> schemas.DataExportStatus:
    return exports.request_export(get_current_user_id())


@blueprint.post("/account/export/link")
@blueprint.output(schemas.DataExportLink)
def create_data_export_link() -> schemas.DataExportLink:
    return exports.create_export_link(get_current_identity())


@blueprint.get("/account/export/archive")
@allow_anonymous
@blueprint.input(schemas.DataExportDownloadQuery, location="query", arg_name="query")
@blueprint.doc(hide=True)
def download_data_export(query: schemas.DataExportDownloadQuery) -> Response:
    return exports.create_export_response(query.token)


@blueprint.delete("/account")
@blueprint.input(schemas.DeleteAccountRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def delete_account(body: schemas.DeleteAccountRequest) -> str:
    deletion.delete_own_account(get_current_user_id(), body)
    return ""
