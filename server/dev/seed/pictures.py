"""Draws the sample pictures."""

import colorsys
import random

from PIL import Image, ImageDraw, ImageOps

from veranda.core.adapters import get_adapters
from veranda.pictures.cropping import encode_picture
from veranda.pictures.service import generate_picture_token, get_picture_key

RIDGE_COUNT = 3
SUPERSAMPLING_FACTOR = 2


def draw_landscape(
    random_seed: str, width: int, height: int, hue_range: tuple[float, float] = (0, 1)
) -> Image.Image:
    """Draw a sun behind mountain ridges. Equal seeds give equal pictures."""
    generator = random.Random(random_seed)
    hue = generator.uniform(*hue_range)
    canvas_width, canvas_height = width * SUPERSAMPLING_FACTOR, height * SUPERSAMPLING_FACTOR
    image = ImageOps.colorize(
        Image.linear_gradient("L").resize((canvas_width, canvas_height)),
        black=convert_hls(hue, 0.5, 0.7),
        white=convert_hls(hue + 0.18, 0.78, 0.95),
        whitepoint=170,
    )
    canvas = ImageDraw.Draw(image)
    sun_center = (canvas_width * generator.uniform(0.3, 0.7), canvas_height * 0.42)
    canvas.circle(sun_center, canvas_height * 0.13, fill=(255, 243, 214))
    for ridge_index in range(RIDGE_COUNT):
        base_height = 0.62 + 0.14 * ridge_index
        points = [
            (
                canvas_width * index / 6,
                canvas_height
                * (base_height - (index + ridge_index) % 2 * generator.uniform(0.08, 0.24)),
            )
            for index in range(7)
        ]
        canvas.polygon(
            [*points, (canvas_width, canvas_height), (0, canvas_height)],
            fill=convert_hls(hue, 0.42 - 0.12 * ridge_index, 0.38),
        )
    return image.resize((width, height), Image.Resampling.LANCZOS)


def convert_hls(hue: float, lightness: float, saturation: float) -> tuple[int, ...]:
    channels = colorsys.hls_to_rgb(hue % 1, lightness, saturation)
    return tuple(round(channel * 255) for channel in channels)


def save_picture(image: Image.Image) -> str:
    """Store `image` as an avatar or icon, and return its token."""
    token = generate_picture_token()
    get_adapters().file_store.save(get_picture_key(token), encode_picture(image))
    return token
