"""The organisation's billing lock and its gapless invoice numbers."""

from uuid import UUID

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.billing.rules import format_invoice_number
from fallnah.models.billing import InvoiceCounter

BILLING_LOCK_QUERY = select(
    func.pg_advisory_xact_lock(func.hashtextextended(bindparam("lock_name", type_=Text), 0))
)


async def lock_billing(session: AsyncSession, org_id: UUID) -> None:
    """Serialise reviewing, issuing and cancelling in org_id until the transaction ends.

    Take it before any row lock and before reading the issue date, so that dates follow numbers.
    """
    await session.execute(BILLING_LOCK_QUERY, {"lock_name": f"billing/{org_id}"})


async def allocate_numbers(
    session: AsyncSession, org_id: UUID, year: int, number_count: int
) -> list[str]:
    result = await session.execute(
        insert(InvoiceCounter)
        .values(org_id=org_id, year=year, last_serial=number_count)
        .on_conflict_do_update(
            index_elements=[InvoiceCounter.org_id, InvoiceCounter.year],
            set_={"last_serial": InvoiceCounter.last_serial + number_count},
        )
        .returning(InvoiceCounter.last_serial)
    )
    first_serial = result.scalar_one() - number_count + 1
    return [format_invoice_number(year, first_serial + index) for index in range(number_count)]
