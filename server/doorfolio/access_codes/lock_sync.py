"""Delivers stored revocations and window changes to the lock service until it confirms them."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import event, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.access_codes import lock_client
from doorfolio.access_codes.errors import LockServiceUnavailableError
from doorfolio.access_codes.locking import select_code_for_update
from doorfolio.clock import get_current_time
from doorfolio.database import open_db_session
from doorfolio.errors import DatabaseUnavailableError
from doorfolio.events.publisher import EventType, publish_agent_event
from doorfolio.models.access_code import AccessCode, RevocationReason

RETRY_DELAY = timedelta(seconds=15)
RETRY_BATCH_SIZE = 50

logger = structlog.get_logger()

# The event loop keeps only weak references to its tasks.
running_sync_tasks: set[asyncio.Task[None]] = set()


async def publish_code_changed(db_session: AsyncSession, code: AccessCode) -> None:
    # No phone holds a code that was never issued.
    if code.issued_at is not None and code.visit_id is not None:
        await publish_agent_event(db_session, code.agent_id, EventType.ACCESS_CODE_CHANGED, code.visit_id)


async def revoke_code(db_session: AsyncSession, code: AccessCode, reason: RevocationReason) -> None:
    """Revoke an unrevoked code whose row the caller has locked."""
    code.revoked_at = get_current_time()
    code.revocation_reason = reason
    schedule_lock_sync(db_session, code)
    await publish_code_changed(db_session, code)


def schedule_lock_sync(db_session: AsyncSession, code: AccessCode) -> None:
    """Store that the lock has not confirmed the state of `code`, and send it once `db_session` commits."""
    code.lock_sync_version += 1
    code.lock_sync_due_at = get_current_time()
    # Unlike BackgroundTasks, a commit listener also runs in jobs, in the CLI and before an error response.
    code_id = code.id
    event.listen(db_session.sync_session, "after_commit", lambda _: start_sync_task(code_id), once=True)


def start_sync_task(code_id: UUID) -> None:
    task = asyncio.create_task(sync_code(code_id))
    running_sync_tasks.add(task)
    task.add_done_callback(running_sync_tasks.discard)


async def wait_for_lock_sync_tasks() -> None:
    """Wait for the calls that this process has started. Call it before the event loop closes."""
    while running_sync_tasks:
        await asyncio.wait(running_sync_tasks)


async def sync_code(code_id: UUID) -> None:
    """Send the code's unconfirmed change, if any. After a failure it stays stored for the retry job."""
    try:
        async with open_db_session() as db_session:
            code = await db_session.get_one(AccessCode, code_id)
        if not code.lock_sync_pending:
            return
        if code.revoked_at is None:
            await send_window(code)
        else:
            await send_revocation(code)
    except (LockServiceUnavailableError, DatabaseUnavailableError) as error:
        logger.warning("lock_sync_failed", access_code_id=str(code_id), detail=error.detail)


async def send_revocation(sent_code: AccessCode) -> None:
    await lock_client.delete_code(sent_code)
    async with open_db_session() as db_session:
        code = await select_code_for_update(db_session, sent_code.id)
        code.lock_sync_due_at = None


async def send_window(sent_code: AccessCode) -> str:
    """Put the code on the lock, record the confirmed window, and return the digits."""
    try:
        digits = await lock_client.put_code(sent_code)
    except LockServiceUnavailableError:
        await record_sent_window(sent_code, is_confirmed=False)
        raise
    await record_sent_window(sent_code, is_confirmed=True)
    return digits


async def record_sent_window(sent_code: AccessCode, *, is_confirmed: bool) -> None:
    """`sent_code` is the row as it was before the lock service call, during which it can have changed."""
    async with open_db_session() as db_session:
        code = await select_code_for_update(db_session, sent_code.id)
        if code.revoked_at is not None:
            return
        if code.valid_to != sent_code.valid_to:
            # The outdated window can have reached the lock after the current one, even if the call failed.
            schedule_lock_sync(db_session, code)
        if not is_confirmed:
            return

        if code.lock_sync_version == sent_code.lock_sync_version:
            code.lock_sync_due_at = None
        if code.confirmed_valid_to != sent_code.valid_to:
            code.confirmed_valid_to = sent_code.valid_to
            await publish_code_changed(db_session, code)


async def claim_due_code_ids() -> Sequence[UUID]:
    """Postpone the next attempt for a batch of due codes, so that other workers skip them."""
    now = get_current_time()
    # A lock that has not confirmed a shortened window still has the longer one.
    latest_valid_to = func.greatest(AccessCode.valid_to, AccessCode.confirmed_valid_to)
    due_codes = (
        select(AccessCode.id)
        .where(AccessCode.lock_sync_due_at <= now)
        # Codes that can still open a door come before expired ones.
        .order_by(latest_valid_to <= now, AccessCode.lock_sync_due_at)
        .limit(RETRY_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    async with open_db_session() as db_session:
        code_ids = (await db_session.scalars(due_codes)).all()
        await db_session.execute(
            update(AccessCode).where(AccessCode.id.in_(code_ids)).values(lock_sync_due_at=now + RETRY_DELAY)
        )
    return code_ids


async def retry_lock_syncs() -> None:
    while code_ids := await claim_due_code_ids():
        await asyncio.gather(*(sync_code(code_id) for code_id in code_ids))
