from typing import Annotated

from fastapi import Query

from doorfolio.auth.dependencies import create_operations_router
from doorfolio.database import DbSession
from doorfolio.telemetry import service
from doorfolio.telemetry.schemas import DiagnosticList, DiagnosticListQuery

router = create_operations_router()


@router.get("/diagnostics")
async def list_diagnostics(
    db_session: DbSession, query: Annotated[DiagnosticListQuery, Query()]
) -> DiagnosticList:
    return DiagnosticList.model_validate(await service.list_diagnostics(db_session, query))
