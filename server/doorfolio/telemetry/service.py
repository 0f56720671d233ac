from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.agents.locking import select_agent_for_update
from doorfolio.auth.accounts import select_account_for_update
from doorfolio.auth.rate_limits import RateLimit, record_attempt
from doorfolio.auth.sessions import Caller
from doorfolio.clock import get_current_time
from doorfolio.database import open_db_session
from doorfolio.models.telemetry import Diagnostic, UsageEvent
from doorfolio.pagination import Page, fetch_page
from doorfolio.redaction import redact_text
from doorfolio.telemetry.schemas import DiagnosticCreate, DiagnosticListQuery, UsageEventBatch

RETENTION_PERIOD = timedelta(days=90)

# Bounds the storage that an app in a failure loop can use.
REPORT_LIMIT = RateLimit("telemetry", max_attempts=60, window=timedelta(minutes=1))


async def record_diagnostic(db_session: AsyncSession, caller: Caller, report: DiagnosticCreate) -> None:
    await record_attempt(db_session, REPORT_LIMIT, str(caller.account_id))
    account = await select_account_for_update(db_session, caller.account_id)
    db_session.add(
        Diagnostic(
            account_id=account.id,
            agent_id=caller.agent.id if caller.agent else None,
            kind=report.kind,
            message=redact_text(report.message),
            app_version=report.app_version,
            platform=report.platform,
        )
    )


async def record_usage_events(db_session: AsyncSession, caller: Caller, batch: UsageEventBatch) -> None:
    """Store the events, unless the caller has not yet consented by registering or has opted out."""
    if caller.agent is None:
        return
    await record_attempt(db_session, REPORT_LIMIT, str(caller.account_id))

    # The locks keep a batch from outliving a concurrent account deletion or opt-out.
    account = await select_account_for_update(db_session, caller.account_id)
    agent = await select_agent_for_update(db_session, caller.agent.id)
    if agent.usage_data_enabled:
        db_session.add_all(UsageEvent(account_id=account.id, **event.model_dump()) for event in batch.events)


async def delete_usage_events(db_session: AsyncSession, account_id: UUID) -> None:
    await db_session.execute(delete(UsageEvent).where(UsageEvent.account_id == account_id))


async def list_diagnostics(db_session: AsyncSession, query: DiagnosticListQuery) -> Page[Diagnostic]:
    statement = select(Diagnostic)
    if query.agent_id is not None:
        statement = statement.where(Diagnostic.agent_id == query.agent_id)
    return await fetch_page(
        db_session, statement, query, order_by=[Diagnostic.created_at, Diagnostic.id], descending=True
    )


async def delete_expired_telemetry() -> None:
    cutoff_time = get_current_time() - RETENTION_PERIOD
    async with open_db_session() as db_session:
        await db_session.execute(delete(Diagnostic).where(Diagnostic.created_at <= cutoff_time))
        await db_session.execute(delete(UsageEvent).where(UsageEvent.created_at <= cutoff_time))
