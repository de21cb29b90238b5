"""Decodes and re-encodes images. These functions block: call them in the thread pool."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from io import BytesIO
from itertools import chain, product

from PIL import ExifTags, Image, ImageChops, ImageCms, ImageOps
from PIL.JpegImagePlugin import JpegImageFile
from pillow_heif import register_heif_opener

from fallnah.errors import RuleViolationError

register_heif_opener()

JPEG_QUALITY = 88
MAX_THUMBNAIL_SIDE = 400
ORIENTATION_TAG = ExifTags.Base.Orientation
SRGB_PROFILE = ImageCms.createProfile("sRGB")
YCBCR_COMPONENT_IDS = [1, 2, 3]
# Every combination of six levels of red, green and blue.
SAMPLE_COLOURS = Image.frombytes(
    "RGB", (6**3, 1), bytes(chain(*product(range(0, 256, 51), repeat=3)))
)
MAX_ROUNDING_DIFFERENCE = 3


@contextmanager
def open_image(content: bytes, max_pixel_count: int) -> Iterator[Image.Image]:
    """Yield the image before its pixels are decoded, and refuse it if the block cannot read it."""
    size_error = RuleViolationError(
        "image_too_large", f"image must have at most {max_pixel_count} pixels"
    )
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG", "HEIF"]) as image:
            if image.width * image.height > max_pixel_count:
                raise size_error
            yield image
    except Image.DecompressionBombError:
        raise size_error from None
    except (EOFError, OSError, RuntimeError, SyntaxError, ValueError):
        message = "image must be an intact JPEG, PNG or HEIC file"
        raise RuleViolationError("image_unreadable", message) from None


def decode_image(content: bytes, max_pixel_count: int) -> Image.Image:
    """Return the upright sRGB pixels on a white background, without metadata."""
    with open_image(content, max_pixel_count) as image:
        copy = copy_pixels(image)
        if not is_srgb(image.info.get("icc_profile")):
            convert_to_srgb(copy, image.info["icc_profile"])
        # exif_transpose serialises every tag of its image and raises on a mistyped one.
        copy.getexif()[ORIENTATION_TAG] = get_orientation(image)
        # Frees the original's pixels before the rotation allocates another buffer.
        image.close()
        ImageOps.exif_transpose(copy, in_place=True)
    return copy


def get_orientation(image: Image.Image) -> object:
    """Return the value of the orientation tag, or 1 (upright) if it is missing or unreadable."""
    try:
        return image.getexif().get(ORIENTATION_TAG, 1)
    except IndexError:
        # Pillow raises this if the tag's count exceeds the EXIF data.
        return 1


def depends_on_metadata(image: Image.Image) -> bool:
    """Return False for a JPEG that has the same orientation and colours without its metadata."""
    return not (
        isinstance(image, JpegImageFile)
        and [component_id for component_id, *_ in image.layer] == YCBCR_COMPONENT_IDS
        # Adobe's segment can declare the components as RGB.
        and "adobe" not in image.info
        and get_orientation(image) == 1
        and is_srgb(image.info.get("icc_profile"))
    )


def is_srgb(icc_profile: bytes | None) -> bool:
    """Return whether converting from icc_profile leaves colours unchanged, except for rounding."""
    if not icc_profile:
        return True
    converted_colours = SAMPLE_COLOURS.copy()
    # Optimising the transform takes longer than it saves on so few pixels.
    convert_to_srgb(converted_colours, icc_profile, ImageCms.Flags.NOOPTIMIZE)
    difference = ImageChops.difference(converted_colours, SAMPLE_COLOURS)
    return max(difference.tobytes()) <= MAX_ROUNDING_DIFFERENCE


def convert_to_srgb(
    image: Image.Image, icc_profile: bytes, flags: ImageCms.Flags = ImageCms.Flags.NONE
) -> None:
    """Convert image in place. A damaged, greyscale or CMYK icc_profile leaves it unchanged."""
    with suppress(ImageCms.PyCMSError):
        ImageCms.profileToProfile(
            image, BytesIO(icc_profile), SRGB_PROFILE, inPlace=True, flags=flags
        )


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


def encode_thumbnail(image: Image.Image) -> bytes:
    """`Image.thumbnail` is not used, because it reduces a very wide image to a height of 0."""
    scale = min(MAX_THUMBNAIL_SIDE / max(image.size), 1)
    size = (max(round(image.width * scale), 1), max(round(image.height * scale), 1))
    # A JPEG that has not been decoded yet is then decoded at a reduced scale.
    image.draft(None, size)
    return encode_jpeg(image.resize(size, reducing_gap=1))
