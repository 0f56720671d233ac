"""Authorization of routes. An app route takes CurrentCaller, CurrentAgent or ActiveAgent as a parameter."""

from collections.abc import AsyncIterator
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from doorfolio.auth.api_keys import authenticate_api_key
from doorfolio.auth.rate_limits import RateLimit, record_attempt
from doorfolio.auth.sessions import Caller, authenticate_token
from doorfolio.config import get_settings
from doorfolio.database import DbSession
from doorfolio.error_responses import describe_errors
from doorfolio.errors import AgentNotActiveError, UnauthenticatedError
from doorfolio.models.agent import Agent, AgentStatus
from doorfolio.models.operations import AuditLogEntry

# The `responses` of a router whose routes take CurrentAgent or ActiveAgent.
AGENT_ERROR_RESPONSES = describe_errors(UnauthenticatedError, AgentNotActiveError)

SessionCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(scheme_name="SessionToken", auto_error=False))
]
ApiKeyCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(scheme_name="OperationsApiKey", auto_error=False))
]


def get_bearer_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise UnauthenticatedError("Authorization header with a bearer token is required")
    return credentials.credentials


async def require_caller(db_session: DbSession, credentials: SessionCredentials) -> Caller:
    return await authenticate_token(db_session, get_bearer_token(credentials))


CurrentCaller = Annotated[Caller, Depends(require_caller)]


async def require_agent(caller: CurrentCaller) -> Agent:
    if caller.agent is None:
        raise AgentNotActiveError("account has not registered as an agent")
    return caller.agent


async def require_active_agent(db_session: DbSession, credentials: SessionCredentials) -> Agent:
    agent = await require_agent(await require_caller(db_session, credentials))
    if agent.status is not AgentStatus.ACTIVE:
        raise AgentNotActiveError(f"agent has status={agent.status}")
    return agent


CurrentAgent = Annotated[Agent, Depends(require_agent)]
ActiveAgent = Annotated[Agent, Depends(require_active_agent)]


async def require_api_key(
    request: Request, db_session: DbSession, credentials: ApiKeyCredentials
) -> AsyncIterator[None]:
    """Authenticate an operations request and, if it succeeds in a change, log it in the same transaction."""
    api_key = await authenticate_api_key(db_session, get_bearer_token(credentials))
    yield
    if request.method in {"GET", "HEAD"}:
        return
    media_type = request.headers.get("content-type", "").partition(";")[0].strip().lower()
    payload = await request.json() if media_type.endswith("json") and request.method != "DELETE" else None
    db_session.add(
        AuditLogEntry(actor=api_key.name, action=f"{request.method} {request.url.path}", payload=payload)
    )


def create_operations_router() -> APIRouter:
    """Create a router under /operations. All of its routes require an API key and are audited."""
    return APIRouter(
        prefix="/operations",
        tags=["operations"],
        dependencies=[Depends(require_api_key, scope="function")],
        responses=describe_errors(UnauthenticatedError),
    )


async def limit_client_address(request: Request, db_session: DbSession) -> None:
    limit = RateLimit("client_address", get_settings().auth_requests_per_minute, timedelta(minutes=1))
    await record_attempt(db_session, limit, request.client.host if request.client else "unknown")
