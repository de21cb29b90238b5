"""Decodes and re-encodes images. These functions block: call them in the thread pool."""

from io import BytesIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from fallnah.errors import RuleViolationError

register_heif_opener()

JPEG_QUALITY = 88


def decode_image(content: bytes, max_pixel_count: int) -> Image.Image:
    """Return the upright RGB pixels on a white background, without metadata."""
    size_error = RuleViolationError(
        "image_too_large", f"image must have at most {max_pixel_count} pixels"
    )
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG", "HEIF"]) as image:
            if image.width * image.height > max_pixel_count:
                raise size_error
            ImageOps.exif_transpose(image, in_place=True)
            return copy_pixels(image)
    except Image.DecompressionBombError:
        raise size_error from None
    except (EOFError, OSError, RuntimeError, SyntaxError, ValueError):
        message = "image must be an intact JPEG, PNG or HEIC file"
        raise RuleViolationError("image_unreadable", message) from None


def copy_pixels(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow clips 16-bit greyscale to white when it converts to 8 bits.
        image = image.point(lambda value: value / 256)
    copy = Image.new("RGB", image.size, "white")
    if image.has_transparency_data:
        if image.mode not in ("LA", "RGBA"):
            image = image.convert("RGBA")
        copy.paste(image, mask=image)
    else:
        copy.paste(image)
    return copy


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
