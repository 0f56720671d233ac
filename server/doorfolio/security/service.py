"""Actions that lock a lost phone out. Each also revokes the access codes that the phone can still hold."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.access_codes.revocation import revoke_agent_codes
from doorfolio.auth.accounts import confirm_password, select_account_for_update
from doorfolio.auth.hashing import hash_password
from doorfolio.auth.sessions import Caller, end_all_sessions, end_session
from doorfolio.mail.notices import queue_notice
from doorfolio.models.access_code import RevocationReason
from doorfolio.models.account import Account, PasswordResetCode
from doorfolio.models.agent import Agent


async def revoke_account_codes(db_session: AsyncSession, account_id: UUID, reason: RevocationReason) -> None:
    agent_id = await db_session.scalar(select(Agent.id).where(Agent.account_id == account_id))
    if agent_id is not None:
        await revoke_agent_codes(db_session, agent_id, reason)


async def revoke_session(db_session: AsyncSession, caller: Caller, session_id: UUID) -> None:
    await select_account_for_update(db_session, caller.account_id)
    await end_session(db_session, caller.account_id, session_id)
    if session_id != caller.session_id:
        await revoke_account_codes(db_session, caller.account_id, RevocationReason.SESSION_ENDED)


async def replace_password(
    db_session: AsyncSession,
    locked_account: Account,
    new_password: str,
    *,
    except_session_id: UUID | None = None,
) -> None:
    """Set the password, and end every session other than `except_session_id`."""
    locked_account.password_hash = await hash_password(new_password)
    await db_session.execute(
        delete(PasswordResetCode).where(PasswordResetCode.account_id == locked_account.id)
    )
    await end_all_sessions(db_session, locked_account.id, except_session_id=except_session_id)
    await revoke_account_codes(db_session, locked_account.id, RevocationReason.PASSWORD_CHANGED)
    await queue_notice(
        db_session,
        locked_account.email,
        "Your password was changed",
        "The password of your Doorfolio account was just changed, and your other phones were signed out.",
        "If this wasn't you, reset your password in the app and contact operations right away.",
    )


async def change_password(
    db_session: AsyncSession, caller: Caller, current_password: str, new_password: str
) -> None:
    account = await confirm_password(db_session, caller.account_id, current_password)
    await replace_password(db_session, account, new_password, except_session_id=caller.session_id)
