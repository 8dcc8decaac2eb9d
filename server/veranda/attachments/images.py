from typing import IO

from PIL import Image

from veranda.attachments.models import AttachmentKind
from veranda.attachments.previews import create_preview
from veranda.attachments.processed_file import ProcessedFile
from veranda.pictures.decoding import DECODER_ERRORS, decode_upright, open_image
from veranda.pictures.encoding import encode_image
from veranda.pictures.errors import InvalidImageError

JPEG_QUALITY = 90


def process_image(content: IO[bytes]) -> ProcessedFile:
    """Re-encode an image upright and without metadata, in a format that every phone displays.

    Raises:
        InvalidImageError: `content` is not an image, or is damaged.
    """
    image = open_image(content)
    source_format = image.format or ""
    is_animated = source_format in ("GIF", "WEBP") and has_second_frame(image)
    decode_upright(image)
    has_exif = "exif" in image.info
    image = strip_metadata(image)
    icc_profile = image.info.get("icc_profile")

    if is_animated and not has_exif and not has_xmp_location(content):
        # Re-encoding would decode every frame, and the pixel limit bounds only one.
        stored_format = source_format
    elif source_format in ("PNG", "GIF") or image.mode == "RGBA":
        stored_format = "PNG"
        content = encode_image(image, "PNG", icc_profile=icc_profile)
    else:
        stored_format = "JPEG"
        content = encode_image(image, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    mime = f"image/{stored_format.lower()}"
    return ProcessedFile(AttachmentKind.IMAGE, mime, content, create_preview(image))


def has_second_frame(image: Image.Image) -> bool:
    try:
        return getattr(image, "is_animated", False)
    except (*DECODER_ERRORS, Image.DecompressionBombError) as error:
        raise InvalidImageError(f"{image.format} data is damaged") from error


def strip_metadata(image: Image.Image) -> Image.Image:
    """Return the pixels as RGB or RGBA, with only a colour profile that still applies to them."""
    stripped = image.convert("RGBA" if image.has_transparency_data else "RGB")
    icc_profile = image.info.get("icc_profile") if stripped.mode == image.mode else None
    stripped.info = {"icc_profile": icc_profile}
    return stripped


def has_xmp_location(content: IO[bytes]) -> bool:
    content.seek(0)
    return b"GPSLatitude" in content.read()
