from typing import Annotated

from fastapi import APIRouter, Depends, Query

from doorfolio.auth import accounts, sessions
from doorfolio.auth.dependencies import CurrentCaller, limit_client_address
from doorfolio.auth.errors import EmailTakenError, InvalidCredentialsError
from doorfolio.auth.schemas import AccountCreate, SessionCreate, SessionList, SessionResponse, TokenResponse
from doorfolio.database import DbSession
from doorfolio.error_responses import describe_errors
from doorfolio.errors import RateLimitedError, UnauthenticatedError
from doorfolio.pagination import PageQuery

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/accounts",
    status_code=201,
    dependencies=[Depends(limit_client_address)],
    responses=describe_errors(EmailTakenError, RateLimitedError),
)
async def create_account(db_session: DbSession, body: AccountCreate) -> TokenResponse:
    account = await accounts.create_account(db_session, body.email, body.password)
    token = await sessions.start_session(db_session, account.id, body.device_name)
    return TokenResponse(token=token, account_id=account.id)


@router.post(
    "/session",
    status_code=201,
    dependencies=[Depends(limit_client_address)],
    responses=describe_errors(InvalidCredentialsError, RateLimitedError),
)
async def create_session(db_session: DbSession, body: SessionCreate) -> TokenResponse:
    account = await accounts.authenticate_account(db_session, body.email, body.password)
    token = await sessions.start_session(db_session, account.id, body.device_name)
    return TokenResponse(token=token, account_id=account.id)


@router.delete("/session", status_code=204, responses=describe_errors(UnauthenticatedError))
async def delete_current_session(db_session: DbSession, caller: CurrentCaller) -> None:
    await sessions.end_session(db_session, caller.account_id, caller.session_id)


@router.get("/sessions", responses=describe_errors(UnauthenticatedError))
async def list_sessions(
    db_session: DbSession, caller: CurrentCaller, query: Annotated[PageQuery, Query()]
) -> SessionList:
    page = await sessions.list_sessions(db_session, caller.account_id, query)
    items = [
        SessionResponse(
            id=session.id,
            device_name=session.device_name,
            created_at=session.created_at,
            last_used_at=session.last_used_at,
            is_current=session.id == caller.session_id,
        )
        for session in page.items
    ]
    return SessionList(items=items, next_cursor=page.next_cursor)
