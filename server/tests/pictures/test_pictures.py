from io import BytesIO
from unittest.mock import patch

import pytest
from PIL import Image
from werkzeug.datastructures import FileStorage

from tests.support.images import (
    HEIC_PHOTO,
    ORIENTATION_ROTATED_CLOCKWISE,
    build_camera_exif,
    encode_image,
)
from veranda.core.database import commit_transaction, rollback_transaction
from veranda.pictures.cropping import PICTURE_SIZE_PIXELS
from veranda.pictures.errors import ImageTooLargeError, InvalidImageError
from veranda.pictures.schemas import PictureUpload
from veranda.pictures.service import delete_picture, save_uploaded_picture
from veranda.storage.disk import DiskFileStore


def upload_picture(app, content):
    with app.app_context():
        return save_uploaded_picture("user", PictureUpload(file=FileStorage(BytesIO(content))))


def download_picture(api_client, token):
    with api_client.get(f"/pictures/{token}") as response:
        return Image.open(BytesIO(response.data))


@pytest.mark.parametrize("content", [encode_image((900, 500)), HEIC_PHOTO], ids=["jpeg", "heic"])
def test_uploaded_picture_is_served_as_a_square(app, api_client, content):
    token = upload_picture(app, content)

    assert download_picture(api_client, token).size == (PICTURE_SIZE_PIXELS, PICTURE_SIZE_PIXELS)


def test_uploaded_picture_loses_its_exif(app, api_client):
    token = upload_picture(app, encode_image(exif=build_camera_exif()))

    assert dict(download_picture(api_client, token).getexif()) == {}


def test_uploaded_picture_is_rotated_upright(app, api_client):
    bright_at_bottom = encode_image(exif=build_camera_exif(ORIENTATION_ROTATED_CLOCKWISE))

    picture = download_picture(api_client, upload_picture(app, bright_at_bottom)).convert("L")

    assert picture.getpixel((0, 0)) > 240


@pytest.mark.parametrize("content", [b"<svg/>", encode_image()[:-200]], ids=["svg", "truncated"])
def test_undecodable_picture_is_refused(app, content):
    with pytest.raises(InvalidImageError):
        upload_picture(app, content)


def test_picture_with_too_many_pixels_is_refused(app):
    with pytest.raises(ImageTooLargeError):
        upload_picture(app, encode_image((8000, 8000), "PNG", mode="1"))


def test_deleted_picture_returns_404_after_commit(app, api_client):
    token = upload_picture(app, encode_image())

    with app.app_context():
        delete_picture(token)
        commit_transaction()

    assert api_client.get(f"/pictures/{token}").status_code == 404


def test_deleted_picture_remains_after_rollback(app, api_client):
    token = upload_picture(app, encode_image())

    with app.app_context():
        delete_picture(token)
        rollback_transaction()

    assert download_picture(api_client, token).format == "WEBP"


def test_failed_picture_deletion_is_repeated(app, api_client, task_queue):
    token = upload_picture(app, encode_image())

    with app.app_context(), patch.object(DiskFileStore, "delete", side_effect=OSError):
        delete_picture(token)
        commit_transaction()
    task_queue.run_tasks()

    assert api_client.get(f"/pictures/{token}").status_code == 404
