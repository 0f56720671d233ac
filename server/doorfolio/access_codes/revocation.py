"""Revokes codes and moves their windows. Each change is sent to the lock when `db_session` commits.

Pending codes are included, so a code whose issuance is in progress never becomes a working one.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.access_codes.lock_sync import publish_code_changed, revoke_code, schedule_lock_sync
from doorfolio.access_codes.locking import select_codes_for_update
from doorfolio.access_codes.window import compute_valid_to
from doorfolio.agents.locking import select_agent_for_update
from doorfolio.clock import get_current_time
from doorfolio.config import get_settings
from doorfolio.database import open_db_session
from doorfolio.models.access_code import AccessCode, RevocationReason
from doorfolio.models.visit import Visit
from doorfolio.properties.locking import select_property_for_update

# How long after the lock service timeout a pending code counts as abandoned by its worker.
PENDING_GRACE_PERIOD = timedelta(seconds=15)

IS_UNREVOKED = AccessCode.revoked_at.is_(None)


async def revoke_codes(
    db_session: AsyncSession, condition: ColumnElement[bool], reason: RevocationReason
) -> None:
    for code in await select_codes_for_update(db_session, condition, IS_UNREVOKED):
        await revoke_code(db_session, code, reason)


async def revoke_agent_codes(db_session: AsyncSession, agent_id: UUID, reason: RevocationReason) -> None:
    # Issuance inserts a code under the agent's and the property's row lock, so no uncommitted code is missed.
    await select_agent_for_update(db_session, agent_id)
    await revoke_codes(db_session, AccessCode.agent_id == agent_id, reason)


async def revoke_property_codes(
    db_session: AsyncSession, property_id: UUID, reason: RevocationReason
) -> None:
    await select_property_for_update(db_session, property_id)
    await revoke_codes(db_session, AccessCode.property_id == property_id, reason)


async def revoke_visit_codes(db_session: AsyncSession, locked_visit: Visit, reason: RevocationReason) -> None:
    await revoke_codes(db_session, AccessCode.visit_id == locked_visit.id, reason)


async def move_code_windows(db_session: AsyncSession, locked_visit: Visit) -> None:
    """Make the visit's codes follow its new end. An expired code stays expired."""
    codes = await select_codes_for_update(
        db_session,
        AccessCode.visit_id == locked_visit.id,
        IS_UNREVOKED,
        AccessCode.valid_to > get_current_time(),
    )
    for code in codes:
        code.valid_to = compute_valid_to(locked_visit)
        schedule_lock_sync(db_session, code)


async def revoke_abandoned_codes() -> None:
    """Revoke the codes left pending by a worker that died, because the lock can have created them."""
    timeout = timedelta(seconds=get_settings().lock_service_timeout_seconds)
    cutoff_time = get_current_time() - timeout - PENDING_GRACE_PERIOD
    is_abandoned = AccessCode.issued_at.is_(None) & (AccessCode.created_at <= cutoff_time)
    async with open_db_session() as db_session:
        await revoke_codes(db_session, is_abandoned, RevocationReason.ISSUANCE_FAILED)


async def revoke_expired_codes() -> None:
    """Have expired codes deleted from their locks, so that expiry does not depend on a lock's clock alone.

    Many codes expire in the same minute, so they are left to the retry job, which sends in batches.
    """
    now = get_current_time()
    expired_code_ids = (
        select(AccessCode.id)
        .where(IS_UNREVOKED, AccessCode.valid_to <= now)
        .with_for_update(key_share=True, skip_locked=True)
    )
    async with open_db_session() as db_session:
        expired_codes = await db_session.scalars(
            update(AccessCode)
            .where(AccessCode.id.in_(expired_code_ids))
            .values(revoked_at=now, revocation_reason=RevocationReason.EXPIRED, lock_sync_due_at=now)
            .returning(AccessCode)
        )
        for code in expired_codes:
            # A phone keeps a code until confirmed_valid_to, which is later if a shortening is unconfirmed.
            if code.confirmed_valid_to is not None and code.confirmed_valid_to > now:
                await publish_code_changed(db_session, code)
