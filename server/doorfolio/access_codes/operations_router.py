from typing import Annotated

from fastapi import Query

from doorfolio.access_codes import service
from doorfolio.access_codes.schemas import AccessLogEntryList, AccessLogQuery
from doorfolio.auth.dependencies import create_operations_router
from doorfolio.database import DbSession

router = create_operations_router()


@router.get("/access-codes")
async def list_access_log(
    db_session: DbSession, query: Annotated[AccessLogQuery, Query()]
) -> AccessLogEntryList:
    return AccessLogEntryList.model_validate(await service.list_access_log(db_session, query))
