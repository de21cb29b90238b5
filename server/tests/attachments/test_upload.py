import asyncio
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from fallnah.attachments.rules import MAX_FILE_BYTES
from tests.attachments.uploads import (
    PDF_CONTENT,
    build_photo,
    create_attachment,
    encode_image,
    list_attachments,
    upload_file,
)
from tests.factories import create_case, create_entry


async def download_image(client, file_key):
    return Image.open(BytesIO((await client.get(f"/files/{file_key}")).content))


async def test_document_downloads_unchanged(worker_client, case):
    attachment = await create_attachment(worker_client, case)

    response = await worker_client.get(f"/files/{attachment['fileKey']}")

    assert response.content == PDF_CONTENT
    assert response.headers["Content-Type"] == "application/pdf"
    assert response.headers["Content-Disposition"] == 'attachment; filename="Hilfeplan.pdf"'


@pytest.mark.parametrize(
    ("image_format", "expected_type"),
    [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("HEIF", "image/jpeg")],
)
async def test_type_follows_the_content(worker_client, case, image_format, expected_type):
    attachment = await create_attachment(
        worker_client, case, build_photo(image_format), file_name="scan.pdf"
    )

    assert (attachment["kind"], attachment["contentType"]) == ("photo", expected_type)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
async def test_photo_is_stored_upright(worker_client, case, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo = build_photo(image_format, (60, 40), exif=exif.tobytes())

    attachment = await create_attachment(worker_client, case, photo)

    assert (await download_image(worker_client, attachment["fileKey"])).size == (40, 60)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
@pytest.mark.parametrize("key_field", ["fileKey", "thumbnailFileKey"])
async def test_photo_is_stored_without_metadata(worker_client, case, image_format, key_field):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "Frauenhaus"}
    photo = build_photo(image_format, exif=exif.tobytes(), comment="Frauenhaus", xmp=b"Frauenhaus")

    attachment = await create_attachment(worker_client, case, photo)

    response = (await worker_client.get(f"/files/{attachment[key_field]}")).raise_for_status()
    assert b"Frauenhaus" in photo
    assert b"Frauenhaus" not in response.content


async def test_photo_has_a_thumbnail(worker_client, case):
    attachment = await create_attachment(worker_client, case, build_photo(size=(1600, 1200)))

    assert (await download_image(worker_client, attachment["thumbnailFileKey"])).size == (400, 300)


@pytest.mark.parametrize(
    ("mode", "color", "expected_level"), [("I;16", 32768, 128), ("RGBA", (0, 0, 0, 0), 255)]
)
async def test_png_keeps_its_appearance(worker_client, case, mode, color, expected_level):
    attachment = await create_attachment(
        worker_client, case, encode_image(Image.new(mode, (8, 8), color))
    )

    image = await download_image(worker_client, attachment["fileKey"])

    assert image.getpixel((0, 0)) == (expected_level,) * 3


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"", "file_empty"),
        (lambda: PDF_CONTENT.ljust(MAX_FILE_BYTES + 1), "file_too_large"),
        (lambda: build_photo("GIF"), "file_type_unsupported"),
        (lambda: build_photo()[:200], "image_unreadable"),
        (lambda: build_photo("HEIF")[:200], "image_unreadable"),
        (lambda: encode_image(Image.new("1", (9000, 9000))), "image_too_large"),
    ],
)
async def test_file_is_refused_with_the_reason(worker_client, case, build_content, expected_code):
    response = await upload_file(worker_client, case, build_content())

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_file_of_the_maximum_size_is_accepted(worker_client, case):
    attachment = await create_attachment(worker_client, case, PDF_CONTENT.ljust(MAX_FILE_BYTES))

    assert attachment["sizeBytes"] == MAX_FILE_BYTES


async def test_file_beyond_the_request_limit_is_refused(worker_client, case):
    response = await upload_file(worker_client, case, PDF_CONTENT.ljust(2 * MAX_FILE_BYTES))

    assert response.status_code == 413


async def test_optional_fields_can_be_empty(worker_client, case):
    attachment = await create_attachment(worker_client, case, caption="", entryId="")

    assert (attachment["caption"], attachment["entryId"]) == ("", None)


async def test_retried_upload_creates_one_row(worker_client, case):
    attachment_id = uuid4()

    results = await asyncio.gather(
        *(create_attachment(worker_client, case, id=attachment_id) for _ in range(2))
    )
    results.append(await create_attachment(worker_client, case, id=attachment_id))

    [attachment] = await list_attachments(worker_client, case)
    assert results == [attachment] * 3


async def test_used_id_with_other_content_is_refused(worker_client, case):
    attachment = await create_attachment(worker_client, case)

    assert (
        await upload_file(worker_client, case, b"Other", id=attachment["id"])
    ).status_code == 403


async def test_entry_of_another_case_is_refused(worker_client, case, worker):
    entry = await create_entry(await create_case(worker), worker)

    response = await upload_file(worker_client, case, entryId=entry.id)

    assert response.json()["code"] == "invalid_reference"
