"""Request builders. A time is `YYYY-MM-DD HH:MM` in Europe/Berlin, or `HH:MM` on TODAY."""

import datetime as dt
from uuid import uuid4
from zoneinfo import ZoneInfo

from fallnah.models.time_tracking import Site
from fallnah.organisations.rules import generate_site_token
from tests.factories import TIMEZONE, insert_row

TODAY = "2027-05-10"  # A Monday.


def parse_local_time(time):
    text = time if " " in time else f"{TODAY} {time}"
    return dt.datetime.fromisoformat(text).replace(tzinfo=ZoneInfo(TIMEZONE)).astimezone(dt.UTC)


def format_instant(time):
    return f"{parse_local_time(time):%Y-%m-%dT%H:%M:%SZ}"


def get_refusal_code(response):
    assert response.status_code == 422, response.text
    return response.json()["code"]


async def create_site(org_id, **values):
    defaults = {"name": "Büro Nord", "qr_token": generate_site_token(), "lat": 51.5, "lng": 7.46}
    return await insert_row(Site(org_id=org_id, **defaults | values))


def build_event_body(event_type, time, **fields):
    return {"id": str(uuid4()), "type": event_type, "at": format_instant(time)} | fields


def build_clock_in_body(site, time):
    return build_event_body("in", time, method="qr", qrToken=site.qr_token)


def build_session_body(user, start, end, breaks=(), reason="Forgot the phone"):
    return {
        "userId": str(user.id),
        "start": format_instant(start),
        "end": format_instant(end),
        "breaks": [
            {"start": format_instant(first), "end": format_instant(last)} for first, last in breaks
        ],
        "reason": reason,
    }


async def post_event(client, event_type, time, **fields):
    return await client.post("/clock-events", json=build_event_body(event_type, time, **fields))


async def post_clock_in(client, site, time):
    return await client.post("/clock-events", json=build_clock_in_body(site, time))


async def record_session(client, site, start, end):
    """Clock in and out, and return the id of the session."""
    response = (await post_clock_in(client, site, start)).raise_for_status()
    (await post_event(client, "out", end)).raise_for_status()
    return response.json()["id"]


async def put_session(client, user, start, end, session_id=None, **fields):
    body = build_session_body(user, start, end, **fields)
    return await client.put(f"/work-sessions/{session_id or uuid4()}", json=body)


async def post_target(client, user, weekly_minutes, valid_from=None, **fields):
    body = {"weeklyMinutes": weekly_minutes, "validFrom": valid_from} | fields
    return await client.post(f"/members/{user.id}/targets", json=body)


async def post_absence(client, user, first_day, last_day, kind="vacation"):
    body = {"kind": kind, "from": first_day, "to": last_day}
    return await client.post(f"/members/{user.id}/absences", json=body)


async def fetch_account(client, month=TODAY[:7]):
    return (await client.get(f"/me/time-account?month={month}")).raise_for_status().json()


async def fetch_day(client, date=TODAY):
    account = await fetch_account(client, date[:7])
    return next(day for day in account["days"] if day["date"] == date)
