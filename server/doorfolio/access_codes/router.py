from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body

from doorfolio.access_codes import service
from doorfolio.access_codes.errors import (
    AccessCodeRevokedError,
    AccessWindowClosedError,
    AccessWindowNotOpenError,
    LockServiceUnavailableError,
    PropertyHasNoLockError,
    RefreshLimitReachedError,
)
from doorfolio.access_codes.issuance import CodeRequest
from doorfolio.access_codes.schemas import AccessCodeCreate, AccessCodeResponse
from doorfolio.auth.dependencies import AGENT_ERROR_RESPONSES, ActiveAgent, CurrentCaller
from doorfolio.database import DbSession
from doorfolio.error_responses import describe_errors
from doorfolio.errors import NotFoundError
from doorfolio.visits.errors import PropertyNotVisitableError, VisitNotScheduledError

router = APIRouter(
    prefix="/visits/{visit_id}/access-codes",
    tags=["access codes"],
    responses=AGENT_ERROR_RESPONSES,
)


@router.post(
    "",
    status_code=201,
    responses=describe_errors(
        NotFoundError,
        VisitNotScheduledError,
        PropertyNotVisitableError,
        PropertyHasNoLockError,
        AccessCodeRevokedError,
        AccessWindowNotOpenError,
        AccessWindowClosedError,
        RefreshLimitReachedError,
        LockServiceUnavailableError,
    ),
)
async def create_access_code(
    db_session: DbSession,
    caller: CurrentCaller,
    agent: ActiveAgent,
    visit_id: UUID,
    body: Annotated[AccessCodeCreate, Body(default_factory=AccessCodeCreate)],
) -> AccessCodeResponse:
    # Returns the connection that authentication used to the pool before the lock service call.
    await db_session.commit()
    request = CodeRequest(
        agent_id=agent.id,
        session_id=caller.session_id,
        visit_id=visit_id,
        idempotency_key=body.id,
        only_if_none=body.only_if_none,
    )
    return await service.issue_code(request)


@router.get("/current", responses=describe_errors(NotFoundError, LockServiceUnavailableError))
async def get_current_access_code(
    db_session: DbSession, agent: ActiveAgent, visit_id: UUID
) -> AccessCodeResponse:
    await db_session.commit()
    return await service.read_current_code(agent.id, visit_id)
