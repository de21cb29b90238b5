import datetime as dt

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.rows import build_demo_id, insert_missing_rows
from fallnah.access.caller import Caller
from fallnah.dates import get_current_date, get_start_of_day
from fallnah.models.accounts import Role, User
from fallnah.models.organisations import Organisation, WelfareOffice

TIMEZONE = "Europe/Berlin"
ORGANISATION_ID = build_demo_id("organisation")


def build_member(name: str, role: Role) -> Caller:
    return Caller(
        build_demo_id(name), build_demo_id(name, "session"), ORGANISATION_ID, name, role, TIMEZONE
    )


SABINE = build_member("Sabine Krüger", "admin")
PETRA = build_member("Petra Vogel", "manager")
LENA = build_member("Lena Brandt", "worker")
TAREK = build_member("Tarek Haddad", "worker")
MIRIAM = build_member("Miriam Okafor", "worker")
PAUL = build_member("Paul Lindemann", "worker")
MEMBERS = [SABINE, PETRA, LENA, TAREK, MIRIAM, PAUL]

WELFARE_OFFICES = [
    ("Jugendamt Nord", "Am Stadthaus 4\n44145 Dortmund", "rechnung@jugendamt-nord.example"),
    ("Jugendamt Süd", "Marktgasse 12\n44263 Dortmund", "wjh@jugendamt-sued.example"),
]


def get_history_start() -> dt.date:
    """Return the first day of the month three months before the current one."""
    return (get_current_date(TIMEZONE).replace(day=15) - dt.timedelta(days=91)).replace(day=1)


async def seed_provider(session: AsyncSession) -> None:
    organisation = {
        "id": ORGANISATION_ID,
        "name": "Jugendhilfe Lindenhof gGmbH",
        "state": "NW",
        "address": "Lindenhofweg 18\n44147 Dortmund",
        "tax_number": "317/5900/0000",
        "iban": "DE89370400440532013000",
    }
    await insert_missing_rows(session, Organisation, [organisation])
    first_signed_in_at = get_start_of_day(get_history_start(), TIMEZONE)
    users = [
        {
            "id": member.id,
            "org_id": ORGANISATION_ID,
            "display_name": member.display_name,
            "role": member.role,
            "first_signed_in_at": first_signed_in_at,
        }
        for member in MEMBERS
    ]
    await insert_missing_rows(session, User, users)
    offices = [
        {
            "id": build_demo_id(name),
            "org_id": ORGANISATION_ID,
            "name": name,
            "address": address,
            "email": email,
        }
        for name, address, email in WELFARE_OFFICES
    ]
    await insert_missing_rows(session, WelfareOffice, offices)
