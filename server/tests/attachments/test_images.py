import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.attachments import download_file, post_upload, send_attachment, upload_file
from tests.support.clients import get_error
from tests.support.images import (
    HEIC_PHOTO,
    ORIENTATION_ROTATED_CLOCKWISE,
    build_camera_exif,
    encode_image,
)

XMP_WITH_LOCATION = b'<x:xmpmeta exif:GPSLatitude="48,51.5N"/>'
SECOND_FRAME = {"save_all": True, "append_images": [Image.new("RGB", (120, 80), "red")]}


def download_image(user, url):
    return Image.open(BytesIO(download_file(user, url).data))


def get_location(image):
    return image.getexif().get_ifd(ExifTags.IFD.GPSInfo)


@pytest.mark.parametrize(
    ("image_format", "options"),
    [("JPEG", {}), ("PNG", {}), ("WEBP", {}), ("AVIF", {}), ("WEBP", SECOND_FRAME)],
)
def test_image_loses_its_exif(alice, dm_id, image_format, options):
    content = encode_image(image_format=image_format, exif=build_camera_exif(), **options)

    attachment = send_attachment(alice, dm_id, content)

    assert dict(download_image(alice, attachment["url"]).getexif()) == {}
    assert dict(download_image(alice, attachment["thumbnailUrl"]).getexif()) == {}


@pytest.mark.parametrize(("image_format", "options"), [("JPEG", {}), ("WEBP", SECOND_FRAME)])
def test_image_loses_its_xmp_location(alice, dm_id, image_format, options):
    content = encode_image(image_format=image_format, xmp=XMP_WITH_LOCATION, **options)

    attachment = send_attachment(alice, dm_id, content)

    assert XMP_WITH_LOCATION in content
    assert XMP_WITH_LOCATION not in download_file(alice, attachment["url"]).data


def test_rotated_image_is_stored_upright(alice, dm_id):
    content = encode_image((120, 80), exif=build_camera_exif(ORIENTATION_ROTATED_CLOCKWISE))

    attachment = send_attachment(alice, dm_id, content)

    assert (attachment["width"], attachment["height"]) == (80, 120)
    assert download_image(alice, attachment["url"]).size == (80, 120)


def test_heic_photo_becomes_a_jpeg(alice, dm_id):
    attachment = send_attachment(alice, dm_id, HEIC_PHOTO, "IMG_1.HEIC")

    assert (attachment["name"], attachment["mime"]) == ("IMG_1.jpeg", "image/jpeg")
    assert download_image(alice, attachment["url"]).format == "JPEG"


def test_transparency_is_kept(alice, dm_id):
    content = encode_image(image_format="PNG", mode="P", transparency=0)

    attachment = send_attachment(alice, dm_id, content)

    assert download_image(alice, attachment["url"]).mode == "RGBA"


def test_animation_keeps_its_frames(alice, dm_id):
    attachment = send_attachment(alice, dm_id, encode_image(image_format="GIF", **SECOND_FRAME))

    assert download_image(alice, attachment["url"]).n_frames == 2


@pytest.mark.parametrize(
    ("size", "expected_size"), [((2000, 1000), (800, 400)), ((1, 5000), (1, 800))]
)
def test_thumbnail_is_reduced_in_proportion(alice, dm_id, size, expected_size):
    attachment = send_attachment(alice, dm_id, encode_image(size))

    assert download_image(alice, attachment["thumbnailUrl"]).size == expected_size


def test_placeholder_is_a_short_data_uri(alice, dm_id):
    placeholder = upload_file(alice, dm_id, encode_image((2000, 1000)))["placeholder"]

    assert placeholder.startswith("data:image/webp;base64,")
    assert len(placeholder) < 300


def test_damaged_image_is_sent_as_a_plain_file(alice, dm_id):
    content = encode_image()[:-200]

    attachment = send_attachment(alice, dm_id, content, "photo.jpg")

    assert attachment["kind"] == "file"
    assert download_file(alice, attachment["url"]).data == content


@pytest.mark.parametrize("side_pixels", [8000, 14000])
def test_decompression_bomb_is_refused(alice, dm_id, side_pixels):
    content = encode_image((side_pixels, side_pixels), "PNG", mode="1")

    assert get_error(post_upload(alice, dm_id, content)) == (413, "image_too_large")


def test_tiff_photo_loses_its_location(alice, dm_id):
    content = encode_image(image_format="TIFF", exif=build_camera_exif().tobytes())

    attachment = send_attachment(alice, dm_id, content, "photo.dng")

    assert get_location(Image.open(BytesIO(content))) != {}
    assert get_location(download_image(alice, attachment["url"])) == {}


def test_tiff_photo_keeps_its_pixels(alice, dm_id):
    content = encode_image(image_format="TIFF", exif=build_camera_exif().tobytes())

    attachment = send_attachment(alice, dm_id, content, "photo.tiff")

    expected_pixels = Image.open(BytesIO(content)).tobytes()
    assert download_image(alice, attachment["url"]).tobytes() == expected_pixels


def test_canon_raw_photo_loses_its_location(alice, dm_id):
    latitude = struct.pack("<6I", 48, 1, 51, 1, 30, 1)
    gps_tiff = b"II*\0" + struct.pack("<IHHHIII", 8, 1, 2, 5, 3, 26, 0) + latitude
    content = b"\0\0\0\x0cftypcrx " + struct.pack(">I", 8 + len(gps_tiff)) + b"CMT4" + gps_tiff

    attachment = send_attachment(alice, dm_id, content, "photo.cr3")

    assert latitude not in download_file(alice, attachment["url"]).data


def test_damaged_photo_loses_its_exif_coordinates(alice, dm_id):
    content = encode_image(exif=build_camera_exif())[:-200]
    latitude = struct.pack(">6I", 48, 1, 51, 1, 30, 1)

    attachment = send_attachment(alice, dm_id, content, "photo.jpg")

    assert latitude in content
    assert latitude not in download_file(alice, attachment["url"]).data


def test_damaged_photo_loses_its_xmp_location(alice, dm_id):
    content = encode_image(xmp=XMP_WITH_LOCATION)[:-200]

    attachment = send_attachment(alice, dm_id, content, "photo.jpg")

    assert b"48,51.5N" not in download_file(alice, attachment["url"]).data


def test_text_file_that_quotes_a_location_is_unchanged(alice, dm_id):
    attachment = send_attachment(alice, dm_id, XMP_WITH_LOCATION, "photo.xmp")

    assert download_file(alice, attachment["url"]).data == XMP_WITH_LOCATION
