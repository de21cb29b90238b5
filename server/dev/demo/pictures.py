"""The demo's pictures and signatures, drawn in code."""

import math
import random

from PIL import Image, ImageDraw, ImageFont

from fallnah.attachments.images import encode_jpeg, encode_png
from fallnah.pdf.styles import BOLD_FONT, FONT_DIRECTORY

PICTURE_SIZE = (1200, 900)
INK = "#141938"
CRAYONS = ["#F2B134", "#E4572E", "#4C9F70", "#3F88C5", "#9B5DE5"]


def draw_signature(name: str) -> bytes:
    """Return a PNG with one loop per letter of name."""
    generator = random.Random(name)
    image = Image.new("RGB", (34 * len(name) + 120, 200), "white")
    left = 50
    for word in name.split():
        points = []
        for letter in word:
            height = 65 if letter.isupper() else generator.choice([12, 16, 20, 44])
            for step in range(24):
                angle = step / 24 * math.tau
                rise = height * (1 - math.cos(angle))
                points.append((left + step * 1.25 + 13 * math.sin(angle) + rise / 4, 165 - rise))
            left += 30
        ImageDraw.Draw(image).line(points, INK, width=4, joint="curve")
        left += 36
    return encode_png(image)


def draw_family_picture() -> bytes:
    image = Image.new("RGB", PICTURE_SIZE, "#DDF0FB")
    canvas = ImageDraw.Draw(image)
    canvas.ellipse((940, 60, 1120, 240), "#FFD23F")
    canvas.ellipse((-300, 640, 1500, 1300), "#8CC97A")
    canvas.rectangle((130, 400, 530, 740), "#FFF3D6", INK, 7)
    canvas.polygon([(90, 400), (330, 180), (570, 400)], "#E4572E", INK, 7)
    canvas.rectangle((360, 560, 470, 740), "#9C6644", INK, 7)
    canvas.rectangle((180, 470, 300, 580), "#BDE0FE", INK, 7)
    for (x, top), color in zip([(690, 430), (860, 540), (1020, 500)], CRAYONS[2:], strict=True):
        canvas.line([(x - 30, 800), (x, top + 150), (x + 30, 800)], INK, 7)
        canvas.line([(x - 84, 660), (x, top + 110), (x + 84, 660)], INK, 7)
        canvas.polygon([(x, top + 80), (x - 55, 730), (x + 55, 730)], color, INK, 7)
        canvas.ellipse((x - 48, top, x + 48, top + 96), "#F6CFA8", INK, 7)
        canvas.arc((x - 24, top + 36, x + 24, top + 76), 20, 160, INK, 5)
        for eye_x in (x - 16, x + 16):
            canvas.circle((eye_x, top + 38), 5, INK)
    return encode_jpeg(image)


def draw_week_plan(tasks: list[str]) -> bytes:
    generator = random.Random(tasks[0])
    font = ImageFont.truetype(FONT_DIRECTORY / f"{BOLD_FONT}.ttf", 40)
    image = Image.new("RGB", PICTURE_SIZE, "#FFF8E7")
    canvas = ImageDraw.Draw(image)
    canvas.text((600, 90), "Meine Woche", INK, font.font_variant(size=76), "mm")
    columns = dict(zip(["Mo", "Di", "Mi", "Do", "Fr"], range(560, 1100, 130), strict=True))
    for weekday, x in columns.items():
        canvas.text((x, 220), weekday, INK, font, "mm")
    for index, task in enumerate(tasks):
        y = 345 + index * 150
        canvas.line([(60, y - 75), (1140, y - 75)], "#D9CDB0", 4)
        canvas.text((70, y), task, INK, font, "lm")
        for x in columns.values():
            is_done = generator.random() < 0.75
            canvas.circle((x, y), 42, CRAYONS[index] if is_done else None, CRAYONS[index], 6)
    return encode_jpeg(image)
