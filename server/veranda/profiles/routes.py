from apiflask import APIBlueprint

from veranda.auth.guard import get_current_user_id
from veranda.pictures.schemas import PictureUpload
from veranda.profiles import service
from veranda.profiles.schemas import ProfileSchema, UpdateProfileRequest
from veranda.storage.uploads import accept_upload
from veranda.users.schemas import CurrentUser

blueprint = APIBlueprint("profiles", __name__)


@blueprint.get("/users/<id:user_id>/profile")
@blueprint.output(ProfileSchema)
def get_profile(user_id: str) -> ProfileSchema:
    return service.get_profile(get_current_user_id(), user_id)


@blueprint.put("/users/me/profile")
@blueprint.input(UpdateProfileRequest, arg_name="body")
@blueprint.output(CurrentUser)
def update_profile(body: UpdateProfileRequest) -> CurrentUser:
    return service.update_profile(get_current_user_id(), body)


@blueprint.put("/users/me/avatar")
@accept_upload
@blueprint.input(PictureUpload, location="files", arg_name="upload")
@blueprint.output(CurrentUser)
def set_avatar(upload: PictureUpload) -> CurrentUser:
    return service.set_avatar(get_current_user_id(), upload)


@blueprint.delete("/users/me/avatar")
@blueprint.output(CurrentUser)
def remove_avatar() -> CurrentUser:
    return service.set_avatar(get_current_user_id(), None)
