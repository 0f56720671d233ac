"""Issues and reads codes. Each step opens its own session, so no connection waits for the lock service."""

from uuid import UUID

import structlog
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.access_codes import lock_client
from doorfolio.access_codes.errors import LockServiceUnavailableError
from doorfolio.access_codes.issuance import REFRESH_LIMIT, CodeRequest, confirm_code, prepare_code
from doorfolio.access_codes.lock_sync import send_window
from doorfolio.access_codes.revocation import revoke_codes
from doorfolio.access_codes.schemas import AccessCodeResponse, AccessLogQuery
from doorfolio.clock import get_current_time
from doorfolio.database import open_db_session
from doorfolio.errors import ApiError, NotFoundError
from doorfolio.models.access_code import AccessCode, RevocationReason
from doorfolio.pagination import Page, fetch_page
from doorfolio.visits.queries import is_property_visitable

logger = structlog.get_logger()


async def issue_code(request: CodeRequest) -> AccessCodeResponse:
    async with open_db_session() as db_session:
        code = await prepare_code(db_session, request)

    try:
        digits = await send_window(code)
        async with open_db_session() as db_session:
            issued_code = await confirm_code(db_session, request, code.id)
            return await build_code_response(db_session, issued_code, digits)
    except ApiError as error:
        logger.warning("access_code_issuance_failed", access_code_id=str(code.id), detail=error.detail)
        # The lock can hold the code even after a failed call. A concurrent retry can have issued it, though.
        is_unissued = (AccessCode.id == code.id) & AccessCode.issued_at.is_(None)
        async with open_db_session() as db_session:
            await revoke_codes(db_session, is_unissued, RevocationReason.ISSUANCE_FAILED)
        raise


async def read_current_code(agent_id: UUID, visit_id: UUID) -> AccessCodeResponse:
    async with open_db_session() as db_session:
        code = await get_working_code(db_session, agent_id, visit_id)

    digits = await fetch_confirmed_digits(code)

    # The code can have been revoked or replaced during the call.
    async with open_db_session() as db_session:
        current_code = await get_working_code(db_session, agent_id, visit_id)
        if current_code.id == code.id:
            return await build_code_response(db_session, current_code, digits)
    return await read_current_code(agent_id, visit_id)


async def fetch_confirmed_digits(code: AccessCode) -> str:
    try:
        # Sending an unconfirmed window now lets a read that follows an extension show the new `validTo`.
        return await (send_window(code) if code.lock_sync_pending else lock_client.fetch_digits(code))
    except lock_client.CodeMissingError as error:
        async with open_db_session() as db_session:
            await revoke_codes(db_session, AccessCode.id == code.id, RevocationReason.MISSING_FROM_LOCK)
        raise NotFoundError(error.detail) from error
    except LockServiceUnavailableError as error:
        logger.warning("access_code_read_failed", access_code_id=str(code.id), detail=error.detail)
        raise


async def get_working_code(db_session: AsyncSession, agent_id: UUID, visit_id: UUID) -> AccessCode:
    visit_codes = await db_session.scalars(
        select(AccessCode).where(AccessCode.visit_id == visit_id, AccessCode.agent_id == agent_id)
    )
    now = get_current_time()
    code = next((code for code in visit_codes if code.is_working(now)), None)
    if code is None or not await is_property_visitable(db_session, agent_id, code.property_id):
        raise NotFoundError(f"visit_id={visit_id} has no working access code")
    return code


async def build_code_response(db_session: AsyncSession, code: AccessCode, digits: str) -> AccessCodeResponse:
    refresh_count = (
        await db_session.execute(
            select(func.count()).where(AccessCode.visit_id == code.visit_id, AccessCode.is_refresh)
        )
    ).scalar_one()
    return AccessCodeResponse(
        id=code.id,
        visit_id=code.visit_id,
        lock_id=code.lock_id,
        lock_name=code.lock_name,
        code=digits,
        valid_from=code.valid_from,
        valid_to=code.confirmed_valid_to,
        issued_at=code.issued_at,
        refreshes_remaining=REFRESH_LIMIT - refresh_count,
    )


async def list_access_log(db_session: AsyncSession, query: AccessLogQuery) -> Page[AccessCode]:
    statement = select(AccessCode)
    if query.property_id is not None:
        statement = statement.where(AccessCode.property_id == query.property_id)
    if query.lock_sync_pending is not None:
        is_pending = AccessCode.lock_sync_due_at.is_not(None)
        statement = statement.where(is_pending if query.lock_sync_pending else ~is_pending)
    return await fetch_page(
        db_session, statement, query, order_by=[AccessCode.created_at, AccessCode.id], descending=True
    )
