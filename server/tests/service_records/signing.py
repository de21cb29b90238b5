import datetime as dt
import json
from io import BytesIO
from uuid import uuid4

from PIL import Image, ImageDraw
from pypdf import PdfReader

from tests.attachments.uploads import encode_image
from tests.factories import create_entry

MONTH = "2026-10"


async def create_month_entry(case, worker, **values):
    return await create_entry(case, worker, **{"date": dt.date(2026, 10, 5)} | values)


def build_signature(points=((40, 150), (120, 40), (180, 160), (260, 90), (520, 110))):
    image = Image.new("RGB", (600, 200), "white")
    ImageDraw.Draw(image).line(points, fill="navy", width=4)
    return encode_image(image)


def build_signing_request(case, entries, signature=None, **fields):
    defaults = {
        "id": str(uuid4()),
        "caseId": str(case.id),
        "month": MONTH,
        "signerName": "Anna Nowak",
        "entryVersions": json.dumps({str(entry.id): entry.version for entry in entries}),
    }
    content = build_signature() if signature is None else signature
    files = {"signature": ("signature.png", content, "image/png")}
    return {"url": "/service-records", "data": defaults | fields, "files": files}


async def sign_entries(client, case, entries, **fields):
    return await client.post(**build_signing_request(case, entries, **fields))


async def get_service_month(client, case):
    return (await client.get(f"/cases/{case.id}/service-records/{MONTH}")).json()


async def create_record_pdf(client, case, entries, **fields):
    record = (await sign_entries(client, case, entries, **fields)).raise_for_status().json()
    return PdfReader(BytesIO((await client.get(f"/files/{record['pdfFileKey']}")).content))


def extract_text(pdf):
    return " ".join(word for page in pdf.pages for word in page.extract_text().split())
