from typing import Annotated

from fastapi import Query

from doorfolio.auth import audit_log
from doorfolio.auth.dependencies import create_operations_router
from doorfolio.auth.schemas import AuditLogEntryList
from doorfolio.database import DbSession
from doorfolio.pagination import PageQuery

router = create_operations_router()


@router.get("/audit-log")
async def list_audit_log_entries(
    db_session: DbSession, query: Annotated[PageQuery, Query()]
) -> AuditLogEntryList:
    return AuditLogEntryList.model_validate(await audit_log.list_audit_log_entries(db_session, query))
