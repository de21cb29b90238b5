"""An invented provider. Seeding is repeatable: it adds the rows that are missing for today."""

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.cases import seed_cases
from dev.demo.provider import seed_provider
from dev.demo.visits import seed_visits
from fallnah.config import Settings


async def seed_demo_data(session: AsyncSession, settings: Settings) -> None:
    await seed_provider(session)
    await seed_cases(session)
    await seed_visits(session)
