from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase
from fallnah.cases.queries import load_cases
from fallnah.cases.schemas import CaseResponse
from fallnah.models.cases import Case


async def get_case(session: AsyncSession, case: AuthorizedCase) -> CaseResponse:
    [response] = await load_cases(session, case.caller, Case.id == case.id)
    return response
