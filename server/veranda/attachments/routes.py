from apiflask import APIBlueprint, EmptySchema, FileSchema
from flask import Response

from veranda.attachments import downloads, lookup, uploading
from veranda.attachments.processed_file import THUMBNAIL_MIME
from veranda.attachments.processing import BINARY_MIME
from veranda.attachments.schemas import (
    AttachmentSchema,
    AttachmentUpload,
    SharedAttachmentPage,
    SharedAttachmentQuery,
    SignedDownloadQuery,
    SignedUrlQuery,
    SignedUrls,
)
from veranda.auth.guard import allow_anonymous, get_current_identity, get_current_user_id
from veranda.storage.uploads import accept_upload

blueprint = APIBlueprint("attachments", __name__)


@blueprint.post("/scopes/<id:scope_id>/attachments")
@accept_upload
@blueprint.input(AttachmentUpload, location="files", arg_name="upload")
@blueprint.output(AttachmentSchema, status_code=201)
def upload_attachment(scope_id: str, upload: AttachmentUpload) -> AttachmentSchema:
    return uploading.upload_attachment(get_current_user_id(), scope_id, upload)


@blueprint.delete("/attachments/<id:attachment_id>")
@blueprint.output(EmptySchema, status_code=204)
def discard_upload(attachment_id: str) -> str:
    uploading.discard_upload(get_current_user_id(), attachment_id)
    return ""


@blueprint.get("/scopes/<id:scope_id>/attachments")
@blueprint.input(SharedAttachmentQuery, location="query", arg_name="query")
@blueprint.output(SharedAttachmentPage)
def list_shared_attachments(scope_id: str, query: SharedAttachmentQuery) -> SharedAttachmentPage:
    return lookup.list_shared_attachments(get_current_user_id(), scope_id, query)


@blueprint.get("/attachments/<id:attachment_id>/content")
@blueprint.output(FileSchema(), content_type=BINARY_MIME)
def download_attachment(attachment_id: str) -> Response:
    return downloads.create_content_response(get_current_user_id(), attachment_id)


@blueprint.get("/attachments/<id:attachment_id>/thumbnail")
@blueprint.output(FileSchema(), content_type=THUMBNAIL_MIME)
def download_thumbnail(attachment_id: str) -> Response:
    return downloads.create_thumbnail_response(get_current_user_id(), attachment_id)


@blueprint.get("/scopes/<id:scope_id>/signed-urls")
@blueprint.input(SignedUrlQuery, location="query", arg_name="query")
@blueprint.output(SignedUrls)
def get_signed_urls(scope_id: str, query: SignedUrlQuery) -> SignedUrls:
    return downloads.create_signed_urls(get_current_identity(), scope_id, query.ids.split(","))


@blueprint.get("/signed-attachment")
@allow_anonymous
@blueprint.input(SignedDownloadQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type=BINARY_MIME)
def download_signed_attachment(query: SignedDownloadQuery) -> Response:
    return downloads.create_signed_response(query.token)
