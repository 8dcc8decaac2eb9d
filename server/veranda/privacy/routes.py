from apiflask import APIBlueprint, EmptySchema

from veranda.auth.guard import get_current_user_id
from veranda.core.pagination import PageQuery
from veranda.privacy import blocking, settings
from veranda.privacy.schemas import BlockedUserPage, PrivacySettings, UpdatePrivacyRequest

blueprint = APIBlueprint("privacy", __name__)


@blueprint.get("/users/me/privacy")
@blueprint.output(PrivacySettings)
def get_privacy_settings() -> PrivacySettings:
    return settings.get_privacy_settings(get_current_user_id())


@blueprint.patch("/users/me/privacy")
@blueprint.input(UpdatePrivacyRequest, arg_name="body")
@blueprint.output(PrivacySettings)
def update_privacy_settings(body: UpdatePrivacyRequest) -> PrivacySettings:
    return settings.update_privacy_settings(get_current_user_id(), body)


@blueprint.get("/blocks")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(BlockedUserPage)
def list_blocked_users(query: PageQuery) -> BlockedUserPage:
    return blocking.list_blocked_users(get_current_user_id(), query)


@blueprint.put("/blocks/<id:user_id>")
@blueprint.output(EmptySchema, status_code=204)
def block_user(user_id: str) -> str:
    blocking.block_user(get_current_user_id(), user_id)
    return ""


@blueprint.delete("/blocks/<id:user_id>")
@blueprint.output(EmptySchema, status_code=204)
def unblock_user(user_id: str) -> str:
    blocking.unblock_user(get_current_user_id(), user_id)
    return ""
