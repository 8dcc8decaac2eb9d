from tests.access_control.operations import (
    MEMBER,
    PERMISSION,
    RESOURCE_OWNER,
    Route,
    expect_for_everyone,
)

OPERATIONS = [
    Route("POST /scopes/{channel_id}/attachments", PERMISSION, {"name": "a.jpg"}, is_upload=True),
    Route("DELETE /attachments/{upload_id}", RESOURCE_OWNER),
    Route("GET /scopes/{channel_id}/attachments?category=media", MEMBER),
    Route("GET /attachments/{attachment_id}/content", MEMBER),
    Route("GET /attachments/{attachment_id}/thumbnail", MEMBER),
    Route("GET /scopes/{channel_id}/signed-urls?ids={attachment_id}", MEMBER),
    Route("GET /signed-attachment?token=unsigned", expect_for_everyone("not_found")),
]
