from fastapi import APIRouter

from doorfolio.auth.dependencies import CurrentCaller
from doorfolio.database import DbSession
from doorfolio.error_responses import describe_errors
from doorfolio.errors import RateLimitedError, UnauthenticatedError
from doorfolio.telemetry import service
from doorfolio.telemetry.schemas import DiagnosticCreate, UsageEventBatch

router = APIRouter(tags=["telemetry"], responses=describe_errors(UnauthenticatedError, RateLimitedError))


@router.post("/diagnostics", status_code=204)
async def record_diagnostic(db_session: DbSession, caller: CurrentCaller, body: DiagnosticCreate) -> None:
    await service.record_diagnostic(db_session, caller, body)


@router.post("/usage-events", status_code=204)
async def record_usage_events(db_session: DbSession, caller: CurrentCaller, body: UsageEventBatch) -> None:
    await service.record_usage_events(db_session, caller, body)
