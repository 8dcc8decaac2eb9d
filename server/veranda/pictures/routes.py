from apiflask import APIBlueprint, FileSchema
from flask import Response

from veranda.auth.guard import allow_anonymous
from veranda.pictures import service

blueprint = APIBlueprint("pictures", __name__)


@blueprint.get("/pictures/<id:token>")
@allow_anonymous
@blueprint.output(FileSchema(), content_type="image/webp")
def get_picture(token: str) -> Response:
    return service.create_picture_response(token)
