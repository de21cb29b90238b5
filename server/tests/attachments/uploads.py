from io import BytesIO
from uuid import uuid4

from PIL import Image, ImageCms

PDF_CONTENT = b"%PDF-1.7\n%%EOF\n"
SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
# Swaps the red and the blue primary.
SWAPPED_PROFILE = (
    SRGB_PROFILE.replace(b"rXYZ", b"_XYZ").replace(b"bXYZ", b"rXYZ").replace(b"_XYZ", b"bXYZ")
)


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_photo(image_format="JPEG", size=(60, 40), **options):
    return encode_image(Image.new("RGB", size, "navy"), image_format, **options)


def build_upload_request(case, content=PDF_CONTENT, file_name="Hilfeplan.pdf", **fields):
    fields = {"id": uuid4(), "caseId": case.id, "caption": "Care plan"} | fields
    return {
        "url": "/attachments",
        "data": {name: str(value) for name, value in fields.items()},
        "files": {"file": (file_name, content, "application/pdf")},
    }


async def upload_file(client, case, content=PDF_CONTENT, **fields):
    return await client.post(**build_upload_request(case, content, **fields))


async def create_attachment(client, case, content=PDF_CONTENT, **fields):
    return (await upload_file(client, case, content, **fields)).raise_for_status().json()


async def list_attachments(client, case, **params):
    return (await client.get(f"/cases/{case.id}/attachments", params=params)).json()["items"]
