import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.auth.accounts import PASSWORD_ATTEMPT_LIMIT, find_account_for_update
from doorfolio.auth.hashing import compute_keyed_hash
from doorfolio.auth.rate_limits import RateLimit, clear_attempts, record_attempt
from doorfolio.clock import get_current_time
from doorfolio.database import open_db_session
from doorfolio.mail.notices import queue_notice
from doorfolio.models.account import Account, PasswordResetCode
from doorfolio.security.errors import InvalidResetCodeError
from doorfolio.security.schemas import RESET_CODE_LENGTH
from doorfolio.security.service import replace_password

RESET_CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPTS = 5

# With MAX_FAILED_ATTEMPTS, this allows 50 guesses a day at a code that has a million values.
RESET_REQUEST_LIMIT = RateLimit("password_reset_request", max_attempts=10, window=timedelta(days=1))


def hash_reset_code(account: Account, code: str) -> str:
    return compute_keyed_hash(f"password_reset_code:{account.id}:{code}")


async def request_password_reset(db_session: AsyncSession, email: str) -> None:
    """Mail a code that replaces any earlier one. An unknown `email` succeeds without a mail."""
    await record_attempt(db_session, RESET_REQUEST_LIMIT, email)
    account = await find_account_for_update(db_session, email)
    if account is None:
        return

    code = str(secrets.randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
    await db_session.merge(
        PasswordResetCode(
            account_id=account.id,
            code_hash=hash_reset_code(account, code),
            failed_attempt_count=0,
            expires_at=get_current_time() + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES),
        )
    )
    await queue_notice(
        db_session,
        account.email,
        "Reset your Doorfolio password",
        f"Your password reset code is {code}",
        f"Enter it in the app within {RESET_CODE_LIFETIME_MINUTES} minutes. It works once.",
        "If you didn't ask for it, ignore this email and your password stays the same.",
    )


async def verify_reset_code(db_session: AsyncSession, locked_account: Account, code: str) -> None:
    reset_code = await db_session.get(PasswordResetCode, locked_account.id, with_for_update=True)
    if (
        reset_code is None
        or reset_code.expires_at <= get_current_time()
        or reset_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        raise InvalidResetCodeError()
    if not secrets.compare_digest(reset_code.code_hash, hash_reset_code(locked_account, code)):
        reset_code.failed_attempt_count += 1
        # The error rolls the request back, so the attempt is committed first.
        await db_session.commit()
        raise InvalidResetCodeError()


async def reset_password(db_session: AsyncSession, email: str, code: str, new_password: str) -> Account:
    account = await find_account_for_update(db_session, email)
    if account is None:
        raise InvalidResetCodeError()
    await verify_reset_code(db_session, account, code)
    await replace_password(db_session, account, new_password)
    await clear_attempts(db_session, PASSWORD_ATTEMPT_LIMIT, email)
    return account


async def delete_expired_reset_codes() -> None:
    async with open_db_session() as db_session:
        await db_session.execute(
            delete(PasswordResetCode).where(PasswordResetCode.expires_at <= get_current_time())
        )
