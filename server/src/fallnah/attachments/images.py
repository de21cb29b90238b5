"""Decodes and re-encodes images. These functions block: call them in the thread pool."""

from contextlib import suppress
from io import BytesIO

from PIL import ExifTags, Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from fallnah.errors import RuleViolationError

register_heif_opener()

JPEG_QUALITY = 88
ORIENTATION_TAG = ExifTags.Base.Orientation
SRGB_PROFILE = ImageCms.createProfile("sRGB")


def decode_image(content: bytes, max_pixel_count: int) -> Image.Image:
    """Return the upright sRGB pixels on a white background, without metadata."""
    size_error = RuleViolationError(
        "image_too_large", f"image must have at most {max_pixel_count} pixels"
    )
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG", "HEIF"]) as image:
            if image.width * image.height > max_pixel_count:
                raise size_error
            copy = copy_pixels(image)
            if icc_profile := image.info.get("icc_profile"):
                convert_to_srgb(copy, icc_profile)
            # exif_transpose serialises every tag of its image and raises on a mistyped one.
            copy.getexif()[ORIENTATION_TAG] = image.getexif().get(ORIENTATION_TAG, 1)
            # Frees the original's pixels before the rotation allocates another buffer.
            image.close()
        ImageOps.exif_transpose(copy, in_place=True)
    except Image.DecompressionBombError:
        raise size_error from None
    except (EOFError, OSError, RuntimeError, SyntaxError, ValueError):
        message = "image must be an intact JPEG, PNG or HEIC file"
        raise RuleViolationError("image_unreadable", message) from None
    return copy


def convert_to_srgb(image: Image.Image, icc_profile: bytes) -> None:
    """Convert image in place. A damaged, greyscale or CMYK icc_profile leaves it unchanged."""
    with suppress(ImageCms.PyCMSError):
        ImageCms.profileToProfile(image, BytesIO(icc_profile), SRGB_PROFILE, inPlace=True)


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
