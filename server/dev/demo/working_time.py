from sqlalchemy.ext.asyncio import AsyncSession


async def seed_working_time(session: AsyncSession) -> None:
    pass
