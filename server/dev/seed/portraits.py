"""Draws the sample avatars."""

from dataclasses import dataclass
from typing import Literal

from PIL import Image, ImageDraw

CANVAS_SIZE_PIXELS = 1000
FEATURE_COLOR = "#2b1d18"


@dataclass(frozen=True)
class Portrait:
    background_color: str
    skin_color: str
    hair_color: str
    shirt_color: str
    hair_style: Literal["short", "long", "bun", "curly"]


PORTRAITS_BY_USERNAME = {
    "maya": Portrait("#f7a8cf", "#d99a6c", "#3b2218", "#6e40c9", "long"),
    "jonas.k": Portrait("#6fd3dc", "#f5c9a6", "#c98a2b", "#13506f", "short"),
    "priya": Portrait("#c3a5fa", "#b9784b", "#1d1418", "#e3b341", "long"),
    "elena_r": Portrait("#ffb199", "#f2c2a0", "#8f3417", "#177245", "bun"),
    "oscar": Portrait("#9cc7ff", "#e8b48c", "#6d7480", "#c2500f", "short"),
    "amara": Portrait("#f5cf62", "#8a5434", "#1a1110", "#c0302c", "curly"),
    "lucia": Portrait("#8fdcae", "#e3a97e", "#5a3220", "#1f5fd0", "curly"),
    "wen": Portrait("#ffc98a", "#f0c79c", "#17161c", "#13717f", "bun"),
}


def draw_portrait(portrait: Portrait) -> Image.Image:
    image = Image.new("RGB", (CANVAS_SIZE_PIXELS, CANVAS_SIZE_PIXELS), portrait.background_color)
    canvas = ImageDraw.Draw(image)
    match portrait.hair_style:
        case "long":
            canvas.rounded_rectangle((250, 170, 750, 900), radius=245, fill=portrait.hair_color)
        case "bun":
            canvas.circle((500, 165), 95, fill=portrait.hair_color)
        case "curly":
            canvas.circle((500, 410), 295, fill=portrait.hair_color)
    canvas.circle((500, 400), 220, fill=portrait.hair_color)
    canvas.ellipse((150, 750, 850, 1300), fill=portrait.shirt_color)
    canvas.rounded_rectangle((425, 600, 575, 830), radius=75, fill=portrait.skin_color)
    canvas.ellipse((305, 250, 695, 710), fill=portrait.skin_color)
    canvas.chord((290, 200, 710, 620), start=178, end=325, fill=portrait.hair_color)
    for eye_center in ((425, 480), (575, 480)):
        canvas.circle(eye_center, 19, fill=FEATURE_COLOR)
    canvas.arc((425, 490, 575, 620), start=30, end=150, fill=FEATURE_COLOR, width=16)
    return image
