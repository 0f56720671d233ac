from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.auth.tokens import decode_token, encode_token
from doorfolio.clock import get_current_time
from doorfolio.database import open_db_session
from doorfolio.errors import NotFoundError, UnauthenticatedError
from doorfolio.events.publisher import publish_session_ended
from doorfolio.models.account import AccountSession
from doorfolio.models.agent import Agent
from doorfolio.pagination import Page, PageQuery, fetch_page

SESSION_IDLE_TIMEOUT = timedelta(days=30)
LAST_USED_WRITE_INTERVAL = timedelta(minutes=15)

# Built once, because it runs on every authenticated request.
SELECT_CALLER = (
    select(AccountSession.account_id, AccountSession.last_used_at, Agent)
    .outerjoin(Agent, Agent.account_id == AccountSession.account_id)
    .where(AccountSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Caller:
    """A signed-in account. `agent` is None before registration."""

    session_id: UUID
    account_id: UUID
    agent: Agent | None


async def start_session(db_session: AsyncSession, account_id: UUID, device_name: str | None) -> str:
    """Create a session and return its token."""
    session = AccountSession(account_id=account_id, device_name=device_name)
    db_session.add(session)
    await db_session.flush()
    return encode_token(session.id)


async def authenticate_token(db_session: AsyncSession, token: str) -> Caller:
    session_id = decode_token(token)
    row = (await db_session.execute(SELECT_CALLER, {"session_id": session_id})).one_or_none()
    if row is None:
        raise UnauthenticatedError("session has ended")

    account_id, last_used_at, agent = row
    now = get_current_time()
    if now - last_used_at >= SESSION_IDLE_TIMEOUT:
        raise UnauthenticatedError(f"session expired after {SESSION_IDLE_TIMEOUT.days} days without use")
    if now - last_used_at >= LAST_USED_WRITE_INTERVAL:
        await db_session.execute(
            update(AccountSession).where(AccountSession.id == session_id).values(last_used_at=now)
        )
        # Committing here releases the row lock, and records the use even if the request then fails.
        await db_session.commit()
    return Caller(session_id, account_id, agent)


async def list_sessions(db_session: AsyncSession, account_id: UUID, query: PageQuery) -> Page[AccountSession]:
    statement = select(AccountSession).where(
        AccountSession.account_id == account_id,
        AccountSession.last_used_at > get_current_time() - SESSION_IDLE_TIMEOUT,
    )
    return await fetch_page(
        db_session, statement, query, order_by=[AccountSession.created_at, AccountSession.id], descending=True
    )


async def end_session(db_session: AsyncSession, account_id: UUID, session_id: UUID) -> None:
    deleted_session_id = await db_session.scalar(
        delete(AccountSession)
        .where(AccountSession.id == session_id, AccountSession.account_id == account_id)
        .returning(AccountSession.id)
    )
    if deleted_session_id is None:
        raise NotFoundError(f"session_id={session_id} does not exist")
    await publish_session_ended(db_session, session_id)


async def end_all_sessions(
    db_session: AsyncSession, account_id: UUID, *, except_session_id: UUID | None = None
) -> None:
    statement = delete(AccountSession).where(AccountSession.account_id == account_id)
    if except_session_id is not None:
        statement = statement.where(AccountSession.id != except_session_id)
    for session_id in await db_session.scalars(statement.returning(AccountSession.id)):
        await publish_session_ended(db_session, session_id)


async def delete_expired_sessions() -> None:
    cutoff_time = get_current_time() - SESSION_IDLE_TIMEOUT
    statement = delete(AccountSession).where(AccountSession.last_used_at <= cutoff_time)
    async with open_db_session() as db_session:
        for session_id in await db_session.scalars(statement.returning(AccountSession.id)):
            await publish_session_ended(db_session, session_id)
