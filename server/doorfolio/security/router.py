from uuid import UUID

from fastapi import APIRouter, Depends

from doorfolio.auth.dependencies import CurrentCaller, limit_client_address
from doorfolio.auth.errors import InvalidPasswordError
from doorfolio.auth.schemas import TokenResponse
from doorfolio.auth.sessions import start_session
from doorfolio.database import DbSession
from doorfolio.error_responses import describe_errors
from doorfolio.errors import NotFoundError, RateLimitedError, UnauthenticatedError
from doorfolio.mail.dependencies import send_mail_after_commit
from doorfolio.security import password_reset, service
from doorfolio.security.errors import InvalidResetCodeError
from doorfolio.security.schemas import PasswordChange, PasswordResetCreate, PasswordResetRequestCreate

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/password-reset-requests",
    status_code=204,
    dependencies=[Depends(limit_client_address), Depends(send_mail_after_commit)],
    responses=describe_errors(RateLimitedError),
)
async def request_password_reset(db_session: DbSession, body: PasswordResetRequestCreate) -> None:
    """Mails a single-use code. The response is the same whether or not the email has an account."""
    await password_reset.request_password_reset(db_session, body.email)


@router.post(
    "/password-resets",
    status_code=201,
    dependencies=[Depends(limit_client_address), Depends(send_mail_after_commit)],
    responses=describe_errors(InvalidResetCodeError, RateLimitedError),
)
async def reset_password(db_session: DbSession, body: PasswordResetCreate) -> TokenResponse:
    """Ends every session, revokes the agent's access codes and starts a new session."""
    account = await password_reset.reset_password(db_session, body.email, body.code, body.new_password)
    token = await start_session(db_session, account.id, body.device_name)
    return TokenResponse(token=token, account_id=account.id)


@router.put(
    "/password",
    status_code=204,
    dependencies=[Depends(send_mail_after_commit)],
    responses=describe_errors(UnauthenticatedError, InvalidPasswordError, RateLimitedError),
)
async def change_password(db_session: DbSession, caller: CurrentCaller, body: PasswordChange) -> None:
    """Ends every other session and revokes the agent's access codes."""
    await service.change_password(db_session, caller, body.current_password, body.new_password)


@router.delete(
    "/sessions/{session_id}", status_code=204, responses=describe_errors(UnauthenticatedError, NotFoundError)
)
async def revoke_session(db_session: DbSession, caller: CurrentCaller, session_id: UUID) -> None:
    """Revoking a session other than the caller's own also revokes the agent's access codes."""
    await service.revoke_session(db_session, caller, session_id)
