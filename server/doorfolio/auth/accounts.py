from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.auth.errors import EmailTakenError, InvalidCredentialsError, InvalidPasswordError
from doorfolio.auth.hashing import hash_password, verify_password
from doorfolio.auth.rate_limits import RateLimit, clear_attempts, record_attempt
from doorfolio.errors import UnauthenticatedError
from doorfolio.models.account import Account

# Counted per email, whether or not it has an account, and cleared by a correct password.
PASSWORD_ATTEMPT_LIMIT = RateLimit("password_attempt", max_attempts=20, window=timedelta(minutes=15))


async def create_account(db_session: AsyncSession, email: str, password: str) -> Account:
    password_hash = await hash_password(password)
    account = await db_session.scalar(
        insert(Account)
        .values(email=email, password_hash=password_hash)
        .on_conflict_do_nothing(index_elements=[Account.email])
        .returning(Account)
    )
    if account is None:
        raise EmailTakenError("an account with this email already exists")
    return account


async def select_account_for_update(db_session: AsyncSession, account_id: UUID) -> Account:
    """Lock the caller's account. In the lock order it comes before the agent."""
    account = await db_session.get(Account, account_id, with_for_update={"key_share": True})
    if account is None:
        raise UnauthenticatedError("account was deleted")
    return account


async def find_account_for_update(db_session: AsyncSession, email: str) -> Account | None:
    return await db_session.scalar(
        select(Account)
        .where(Account.email == email)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def authenticate_account(db_session: AsyncSession, email: str, password: str) -> Account:
    """Return the locked account that has these credentials. Commits `db_session`, so call it first."""
    password_hash = await db_session.scalar(select(Account.password_hash).where(Account.email == email))
    # The commit in record_attempt also returns the connection to the pool for the duration of the hash.
    await record_attempt(db_session, PASSWORD_ATTEMPT_LIMIT, email)
    if not await verify_password(password, password_hash):
        raise InvalidCredentialsError("email or password is incorrect")

    # Matching the hash again under a lock keeps a sign-in from outliving a concurrent password reset.
    account = await find_account_for_update(db_session, email)
    if account is None or account.password_hash != password_hash:
        raise InvalidCredentialsError("email or password is incorrect")
    await clear_attempts(db_session, PASSWORD_ATTEMPT_LIMIT, email)
    return account


async def confirm_password(db_session: AsyncSession, account_id: UUID, password: str) -> Account:
    """Like authenticate_account, for a signed-in caller: a wrong password is 403, which keeps the session."""
    account = await select_account_for_update(db_session, account_id)
    try:
        return await authenticate_account(db_session, account.email, password)
    except InvalidCredentialsError as error:
        raise InvalidPasswordError("password is incorrect") from error
