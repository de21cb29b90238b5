from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from fallnah.attachments.jpeg import END_OF_IMAGE, START_OF_SCAN, remove_metadata
from fallnah.attachments.uploads import convert_upload, copy_jpeg
from fallnah.errors import RuleViolationError
from tests.attachments.uploads import SRGB_PROFILE, SWAPPED_PROFILE, build_photo, encode_image

IMAGE = Image.effect_noise((96, 64), 40).convert("RGB")
PHOTO = encode_image(IMAGE, "JPEG")
SECRET = b"Lindenweg 4"


def build_segment(marker_code, payload):
    return bytes([0xFF, marker_code]) + (len(payload) + 2).to_bytes(2) + payload


def build_exif(**tags):
    exif = Image.Exif()
    exif.update({ExifTags.Base[name]: value for name, value in tags.items()})
    return exif


def convert_photo(content):
    _, [photo, thumbnail] = convert_upload(content)
    return photo, thumbnail


@given(
    marker_code=st.sampled_from([*range(0xE0, 0xF0), 0xFE]),
    payload=st.binary() | st.just(PHOTO),
    offset=st.sampled_from([2, PHOTO.index(b"\xff\xc0"), PHOTO.index(START_OF_SCAN)]),
    trailer=st.binary() | st.just(PHOTO),
)
def test_no_metadata_segment_or_trailer_changes_the_copy(marker_code, payload, offset, trailer):
    content = PHOTO[:offset] + build_segment(marker_code, payload) + PHOTO[offset:] + trailer

    assert remove_metadata(content) == PHOTO


@pytest.mark.parametrize(
    "options",
    [
        {"exif": build_exif(Orientation=1, Artist=SECRET.decode())},
        {"xmp": SECRET},
        {"comment": SECRET},
        {"icc_profile": SRGB_PROFILE},
    ],
    ids=lambda options: next(iter(options)),
)
def test_upright_photo_and_its_thumbnail_lose_only_their_metadata(options):
    _, expected_thumbnail = convert_photo(PHOTO)

    assert convert_photo(encode_image(IMAGE, "JPEG", **options)) == (PHOTO, expected_thumbnail)


def test_photo_with_restart_markers_is_copied():
    content = encode_image(IMAGE, "JPEG", restart_marker_rows=1)

    assert convert_photo(content)[0] == content


def test_second_picture_of_a_multi_picture_file_is_removed():
    content = encode_image(IMAGE, "MPO", save_all=True, append_images=[IMAGE])

    assert convert_photo(content)[0] == PHOTO


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(PHOTO[:-2] + build_segment(0xFE, SECRET) + END_OF_IMAGE, id="after the scan"),
        pytest.param(PHOTO[:20] + SECRET + PHOTO[20:], id="between segments"),
        pytest.param(
            encode_image(IMAGE, "JPEG", progressive=True, comment=SECRET), id="progressive"
        ),
    ],
)
def test_unusual_structure_leaves_no_metadata(content):
    assert SECRET not in b"".join(convert_photo(content))


@pytest.mark.parametrize(
    "options",
    [
        pytest.param({"exif": build_exif(Orientation=6)}, id="EXIF rotation"),
        pytest.param({"xmp": b'<x tiff:Orientation="6"/>'}, id="XMP rotation"),
        pytest.param({"keep_rgb": True}, id="RGB components"),
        pytest.param({"icc_profile": SWAPPED_PROFILE}, id="other primaries"),
    ],
)
def test_photo_that_depends_on_its_metadata_is_not_copied(options):
    assert copy_jpeg(build_photo(**options)) is None


@pytest.mark.parametrize("size", [(60, 40), (2048, 1536)])
@pytest.mark.parametrize("damage", ["truncated", "invalid Huffman table"])
def test_damaged_photo_is_refused(size, damage):
    content = build_photo(size=size)
    table_offset = content.index(b"\xff\xc4") + 5
    damaged_contents = {
        "truncated": content[:-20],
        "invalid Huffman table": content[:table_offset] + b"\x7f" + content[table_offset + 1 :],
    }

    with pytest.raises(RuleViolationError, match="intact"):
        convert_upload(damaged_contents[damage])


def test_thumbnail_keeps_the_aspect_ratio():
    _, thumbnail = convert_photo(build_photo(size=(2048, 1536)))

    assert Image.open(BytesIO(thumbnail)).size == (400, 300)
