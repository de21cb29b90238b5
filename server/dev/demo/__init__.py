"""An invented provider. Seeding is repeatable: it adds the rows that are missing for today."""

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.billing import seed_billing
from dev.demo.cases import seed_cases
from dev.demo.files import seed_files
from dev.demo.provider import seed_provider
from dev.demo.visits import seed_visits
from dev.demo.working_time import seed_working_time
from fallnah.config import Settings


async def seed_demo_data(session: AsyncSession, settings: Settings) -> None:
    await seed_provider(session)
    await seed_cases(session)
    await seed_visits(session)
    await seed_files(session, settings)
    await seed_working_time(session)
    await seed_billing(session, settings)
