from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.config import Settings


async def seed_billing(session: AsyncSession, settings: Settings) -> None:
    pass
