import struct
from io import BytesIO

import pytest
from PIL import Image

from fallnah.attachments.images import decode_image
from fallnah.attachments.uploads import MAX_PHOTO_PIXEL_COUNT, convert_upload
from tests.attachments.uploads import SWAPPED_PROFILE, build_photo

# Each EXIF field is a tag, a type, a count and a value.
ROTATION_FIELD = (274, 3, 1, b"\6\0\0\0")
MISTYPED_FIELDS = {
    "make as float": (271, 11, 1, b"\0\0\x80\x3f"),
    "resolution as text": (282, 2, 3, b"72\0\0"),
    "software as integer": (305, 4, 1, b"\1\0\0\0"),
    "positioning out of range": (531, 4, 1, b"\0\0\1\0"),
}
NAVY = (0, 0, 128)


def build_exif(*fields):
    header = b"Exif\0\0II*\0" + struct.pack("<IH", 8, len(fields))
    return header + b"".join(struct.pack("<HHI4s", *field) for field in sorted(fields)) + bytes(4)


def decode_photo(image_format, **options):
    return decode_image(build_photo(image_format, size=(60, 40), **options), MAX_PHOTO_PIXEL_COUNT)


@pytest.mark.parametrize("field_name", MISTYPED_FIELDS)
def test_photo_with_a_mistyped_exif_tag_is_rotated(field_name):
    exif = build_exif(ROTATION_FIELD, MISTYPED_FIELDS[field_name])

    assert decode_photo("JPEG", exif=exif).size == (40, 60)


@pytest.mark.filterwarnings("ignore::UserWarning:PIL.TiffImagePlugin")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_orientation_with_a_count_beyond_the_exif_data_is_ignored(image_format):
    exif = build_exif((274, 3, 100, b"\6\0\0\0"))

    _, [photo, _] = convert_upload(build_photo(image_format, size=(60, 40), exif=exif))

    assert Image.open(BytesIO(photo)).size == (60, 40)


def test_colour_profile_is_converted_to_srgb():
    assert decode_photo("PNG", icc_profile=SWAPPED_PROFILE).getpixel((0, 0)) == NAVY[::-1]


def test_damaged_colour_profile_is_ignored():
    assert decode_photo("PNG", icc_profile=b"damaged").getpixel((0, 0)) == NAVY


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_thumbnail_of_a_very_wide_image_is_one_pixel_high(image_format):
    _, (_, thumbnail) = convert_upload(build_photo(image_format, size=(5000, 5)))

    assert Image.open(BytesIO(thumbnail)).size == (400, 1)
