from fastapi import APIRouter, Depends

from doorfolio.auth.accounts import confirm_password
from doorfolio.auth.dependencies import CurrentCaller
from doorfolio.auth.errors import InvalidPasswordError
from doorfolio.database import DbSession
from doorfolio.error_responses import describe_errors
from doorfolio.errors import RateLimitedError, UnauthenticatedError
from doorfolio.mail.dependencies import send_mail_after_commit
from doorfolio.privacy import deletion, export
from doorfolio.privacy.schemas import AccountDeletionCreate, AccountExport

router = APIRouter(prefix="/account", tags=["privacy"], responses=describe_errors(UnauthenticatedError))


@router.get("/export")
async def export_account(db_session: DbSession, caller: CurrentCaller) -> AccountExport:
    return await export.export_account(db_session, caller)


@router.post(
    "/deletion",
    status_code=204,
    dependencies=[Depends(send_mail_after_commit)],
    responses=describe_errors(InvalidPasswordError, RateLimitedError),
)
async def delete_account(db_session: DbSession, caller: CurrentCaller, body: AccountDeletionCreate) -> None:
    account = await confirm_password(db_session, caller.account_id, body.password)
    await deletion.delete_account(db_session, account)
