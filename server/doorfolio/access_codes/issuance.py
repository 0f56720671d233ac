"""The two transactions of an issuance: one before the lock service call and one after it."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.access_codes.errors import (
    AccessCodeRevokedError,
    PropertyHasNoLockError,
    RefreshLimitReachedError,
)
from doorfolio.access_codes.lock_sync import publish_code_changed, revoke_code
from doorfolio.access_codes.locking import select_codes_for_update
from doorfolio.access_codes.window import compute_valid_from, compute_valid_to, require_open_request_window
from doorfolio.agents.locking import select_active_agent_for_update
from doorfolio.clock import get_current_time
from doorfolio.errors import UnauthenticatedError
from doorfolio.models.access_code import AccessCode, RevocationReason
from doorfolio.models.account import AccountSession
from doorfolio.models.property import Property
from doorfolio.models.visit import Visit, VisitStatus
from doorfolio.properties.locking import select_property_for_update
from doorfolio.visits.errors import VisitNotScheduledError
from doorfolio.visits.queries import get_visit, lock_visit, require_visitable_property

REFRESH_LIMIT = 3


@dataclass(frozen=True)
class CodeRequest:
    agent_id: UUID
    session_id: UUID
    visit_id: UUID
    idempotency_key: UUID | None
    only_if_none: bool


async def authorize_request(db_session: AsyncSession, request: CodeRequest) -> tuple[Visit, Property]:
    """Lock the agent, property and visit, and check that they allow a code.

    Every revocation takes one of these locks, so it either commits before the checks or sees the new code.
    """
    await select_active_agent_for_update(db_session, request.agent_id)
    if not await db_session.scalar(select(exists().where(AccountSession.id == request.session_id))):
        raise UnauthenticatedError("session has ended")

    visit = await get_visit(db_session, request.agent_id, request.visit_id)
    visited_property = await select_property_for_update(db_session, visit.property_id)
    await lock_visit(db_session, visit)

    if visit.status is not VisitStatus.SCHEDULED:
        raise VisitNotScheduledError(f"visit has status={visit.status}")
    await require_visitable_property(db_session, visit.agent_id, visit.property_id)
    if visited_property.lock_id is None:
        raise PropertyHasNoLockError(f"property_id={visit.property_id} has no lock_id")
    require_open_request_window(visit, get_current_time())
    return visit, visited_property


async def prepare_code(db_session: AsyncSession, request: CodeRequest) -> AccessCode:
    """Return the code to put on the lock: an existing one that answers `request`, or a new pending one."""
    visit, visited_property = await authorize_request(db_session, request)
    visit_codes = await select_codes_for_update(db_session, AccessCode.visit_id == visit.id)

    reusable_code = find_reusable_code(visit_codes, request)
    if reusable_code is not None:
        return reusable_code
    require_refresh_available(visit_codes)

    code = AccessCode(
        id=await choose_code_id(db_session, request.idempotency_key),
        visit_id=visit.id,
        agent_id=visit.agent_id,
        property_id=visit.property_id,
        lock_id=visited_property.lock_id,
        lock_name=visited_property.lock_name,
        idempotency_key=request.idempotency_key,
        valid_from=compute_valid_from(visit),
        valid_to=compute_valid_to(visit),
    )
    db_session.add(code)
    return code


def filter_live_codes(visit_codes: Sequence[AccessCode]) -> list[AccessCode]:
    """Return the working code, if any, followed by the pending codes."""
    now = get_current_time()
    working_codes = [code for code in visit_codes if code.is_working(now)]
    return working_codes + [code for code in visit_codes if code.is_pending]


def find_reusable_code(visit_codes: Sequence[AccessCode], request: CodeRequest) -> AccessCode | None:
    key = request.idempotency_key
    earlier_attempts = [code for code in visit_codes if key is not None and code.idempotency_key == key]
    was_issued = any(code.issued_at is not None for code in earlier_attempts)
    # A retry whose own code has since been replaced gets the replacement, and spends no refresh.
    candidates = visit_codes if request.only_if_none or was_issued else earlier_attempts
    return next(iter(filter_live_codes(candidates)), None)


def require_refresh_available(visit_codes: Sequence[AccessCode]) -> None:
    # Of the live codes and the new one, only one will remain: each of the others costs a refresh to replace.
    refresh_count = sum(code.is_refresh for code in visit_codes) + len(filter_live_codes(visit_codes))
    if refresh_count > REFRESH_LIMIT:
        raise RefreshLimitReachedError(f"refresh_count={refresh_count} would exceed limit={REFRESH_LIMIT}")


async def choose_code_id(db_session: AsyncSession, idempotency_key: UUID | None) -> UUID:
    # The lock service never accepts a deleted id again, so the retry of a failed request needs a new one.
    if idempotency_key is None or await db_session.get(AccessCode, idempotency_key) is not None:
        return uuid4()
    return idempotency_key


async def confirm_code(db_session: AsyncSession, request: CodeRequest, code_id: UUID) -> AccessCode:
    """Make a code that the lock has confirmed the visit's only issued code."""
    await authorize_request(db_session, request)
    visit_codes = await select_codes_for_update(db_session, AccessCode.visit_id == request.visit_id)
    code = await db_session.get_one(AccessCode, code_id)
    if code.revoked_at is not None:
        raise AccessCodeRevokedError(f"code was revoked during issuance with reason={code.revocation_reason}")
    if code.issued_at is not None:
        return code

    now = get_current_time()
    for previous_code in visit_codes:
        if previous_code.issued_at is not None and previous_code.revoked_at is None:
            code.is_refresh = previous_code.is_working(now)
            await revoke_code(db_session, previous_code, RevocationReason.REPLACED)
    # A unique index allows one issued code per visit, so the revocation must be written first.
    await db_session.flush()
    code.issued_at = now
    await publish_code_changed(db_session, code)
    return code
