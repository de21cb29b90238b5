"""Users who document, sign and bill visits, and record every write that the API acknowledged."""

import datetime as dt
import json
import secrets
from collections import Counter, defaultdict
from dataclasses import dataclass, field
from hashlib import sha256
from uuid import uuid4

from dev.demo.pictures import draw_family_picture, draw_signature
from dev.faults.client import JsonObject, RetryingClient
from fallnah.models.appointments import Appointment
from fallnah.models.attachments import Attachment
from fallnah.models.base import Base
from fallnah.models.billing import Invoice, Payment
from fallnah.models.entries import Entry
from fallnah.models.service_records import ServiceRecord
from fallnah.models.time_tracking import ClockEvent

# Each writer bills its own month of YEAR, so there can be at most 12.
WRITER_COUNT = 8
YEAR = 2025
RATE_CENTS = 6250
ADDRESS = "Lindenhofweg 18\n44147 Dortmund"
PHOTO = draw_family_picture()
SIGNATURE = draw_signature("Anna Nowak")


@dataclass
class AcknowledgedWrites:
    ids_by_model: dict[type[Base], set[str]] = field(default_factory=lambda: defaultdict(set))
    # Entry id, version and text.
    entry_versions: set[tuple[str, int, str]] = field(default_factory=set)
    sha256_by_file_key: dict[str, str] = field(default_factory=dict)


@dataclass
class Writer:
    client: RetryingClient
    writes: AcknowledgedWrites
    user_id: str
    case_id: str
    qr_token: str
    month: str
    visit_count: int = 0

    async def write_visit(self) -> None:
        month_start = dt.datetime.fromisoformat(f"{self.month}-01T00:00Z")
        start = month_start + dt.timedelta(hours=2 * self.visit_count)
        end = start + dt.timedelta(hours=1)
        await self.save_clock_event("in", start)
        await self.save_appointment(start, end)
        entry_id = str(uuid4())
        await self.save_entry(entry_id, base_version=0)
        await self.save_entry(entry_id, base_version=1)
        await self.upload_attachments(entry_id)
        await self.sign_entry(entry_id, version=2)
        await self.save_clock_event("out", end)
        await self.bill_month()
        self.visit_count += 1

    async def save_row(
        self,
        model: type[Base],
        operation: str,
        body: JsonObject,
        files: dict[str, bytes] | None = None,
        row_id: str | None = None,
    ) -> JsonObject:
        method, path = operation.split()
        row_id = row_id or str(uuid4())
        response = await self.client.fetch_json(
            method, path.format(id=row_id), {"id": row_id, **body}, files
        )
        self.writes.ids_by_model[model].add(row_id)
        return response

    async def save_clock_event(self, event_type: str, at: dt.datetime) -> None:
        body = {"type": event_type, "at": at.isoformat(), "method": "qr", "qrToken": self.qr_token}
        await self.save_row(ClockEvent, "POST /clock-events", body)

    async def save_appointment(self, start: dt.datetime, end: dt.datetime) -> None:
        body = {
            "caseId": self.case_id,
            "workerId": self.user_id,
            "start": start.isoformat(),
            "end": end.isoformat(),
        }
        await self.save_row(Appointment, "PUT /appointments/{id}", body)

    async def save_entry(self, entry_id: str, base_version: int) -> None:
        text = secrets.token_hex(300)
        body = {
            "caseId": self.case_id,
            "date": f"{self.month}-01",
            "startTime": "10:00",
            "durationMinutes": 60,
            "text": text,
            "confidential": False,
            "version": base_version,
        }
        await self.save_row(Entry, "PUT /entries/{id}", body, row_id=entry_id)
        self.writes.entry_versions.add((entry_id, base_version + 1, text))

    async def upload_attachments(self, entry_id: str) -> None:
        body = {"caseId": self.case_id, "entryId": entry_id}
        await self.save_row(Attachment, "POST /attachments", body, {"file": PHOTO})
        document = b"%PDF-1.7\n" + secrets.token_bytes(100_000)
        attachment = await self.save_row(Attachment, "POST /attachments", body, {"file": document})
        self.writes.sha256_by_file_key[attachment["fileKey"]] = sha256(document).hexdigest()

    async def sign_entry(self, entry_id: str, version: int) -> None:
        body = {
            "caseId": self.case_id,
            "month": self.month,
            "signerName": "Anna Nowak",
            "entryVersions": json.dumps({entry_id: version}),
        }
        files = {"signature": SIGNATURE}
        record = await self.save_row(ServiceRecord, "POST /service-records", body, files)
        self.writes.sha256_by_file_key[record["pdfFileKey"]] = record["pdfSha256"]

    async def bill_month(self) -> None:
        review_path = f"/billing/{self.month}/cases/{self.case_id}/review"
        review = {"reviewed": True, "amountCents": RATE_CENTS}
        await self.client.send_request("PUT", review_path, review)
        await self.client.send_request("POST", f"/billing/{self.month}/invoices")
        page = await self.client.fetch_json("GET", f"/invoices?month={self.month}&openOnly=true")
        [invoice] = page["items"]
        self.writes.ids_by_model[Invoice].add(invoice["id"])
        payment = {"date": invoice["issueDate"], "amountCents": RATE_CENTS}
        await self.save_row(Payment, f"POST /invoices/{invoice['id']}/payments", payment)


async def create_writers(
    origin: str, admin_code: str, writes: AcknowledgedWrites, result_counts: Counter[str]
) -> list[Writer]:
    """Create WRITER_COUNT signed-in managers with one case each."""
    admin = RetryingClient(origin, Counter())
    await admin.sign_in(admin_code)
    details = {"address": ADDRESS, "taxNumber": "317/5900/0000", "iban": "DE89370400440532013000"}
    await admin.send_request("PATCH", "/organisation", details)
    office = await admin.fetch_json(
        "POST", "/welfare-offices", {"name": "Jugendamt Nord", "address": ADDRESS}
    )
    site = await admin.fetch_json("POST", "/sites", {"name": "Büro", "lat": 51.5, "lng": 7.46})
    period = {
        "startDate": f"{YEAR}-01-01",
        "endDate": f"{YEAR}-12-31",
        "grantedMinutesPerMonth": 1200,
        "rateCents": RATE_CENTS,
    }
    writers = []
    for number in range(1, WRITER_COUNT + 1):
        invite = await admin.fetch_json(
            "POST", "/invites", {"displayName": f"Leitung {number}", "role": "manager"}
        )
        client = RetryingClient(origin, result_counts)
        user_id = await client.sign_in(invite["code"])
        case_body = {
            "name": f"Familie {number}",
            "clientRef": f"JA-{number}",
            "helpType": "sgb8_31",
            "welfareOfficeId": office["id"],
            "caseLeadId": user_id,
            "assignedWorkerIds": [user_id],
            "approvalPeriods": [period],
            "goals": [],
        }
        case = await admin.fetch_json("POST", "/cases", case_body)
        month = f"{YEAR}-{number:02}"
        writers.append(Writer(client, writes, user_id, case["id"], site["qrToken"], month))
    return writers
