from PIL import ImageOps

from fallnah.attachments.images import decode_image, encode_png
from fallnah.errors import RuleViolationError

MAX_SIGNATURE_PIXEL_COUNT = 8_000_000
MAX_INK_BRIGHTNESS = 200
MIN_STROKE_PIXELS = 20
MARGIN_PIXELS = 4


def prepare_signature(content: bytes) -> bytes:
    """Return a PNG cropped to the strokes. A blank image or a single dot is refused."""
    empty_error = RuleViolationError(
        "signature_empty", f"signature must have a stroke of at least {MIN_STROKE_PIXELS} pixels"
    )
    if not content:
        raise empty_error
    image = decode_image(content, MAX_SIGNATURE_PIXEL_COUNT)
    ink_mask = image.convert("L").point(lambda value: 255 if value <= MAX_INK_BRIGHTNESS else 0)
    has_ink_and_background = ink_mask.getextrema() == (0, 255)
    strokes = image.crop(ink_mask.getbbox())
    if not has_ink_and_background or max(strokes.size) < MIN_STROKE_PIXELS:
        raise empty_error
    return encode_png(ImageOps.expand(strokes, MARGIN_PIXELS, "white"))
