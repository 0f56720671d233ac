"""Fixed-window rate limits, counted in PostgreSQL so that they hold across workers and hosts."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.auth.hashing import compute_keyed_hash
from doorfolio.clock import get_current_time
from doorfolio.database import open_db_session
from doorfolio.errors import RateLimitedError
from doorfolio.models.rate_limit import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    def hash_key(self, subject: str) -> str:
        return compute_keyed_hash(f"{self.name}:{subject}")


async def record_attempt(db_session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Count an attempt by `subject` and raise RateLimitedError when it exceeds `limit`.

    Commits `db_session`, so that a failed request still counts. Call it before any other write.
    """
    now = get_current_time()
    new_expiry = now + limit.window
    is_expired = RateLimitCounter.expires_at <= now
    result = await db_session.execute(
        insert(RateLimitCounter)
        .values(key_hash=limit.hash_key(subject), attempt_count=1, expires_at=new_expiry)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, new_expiry), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    await db_session.commit()

    if attempt_count > limit.max_attempts:
        raise RateLimitedError(math.ceil((expires_at - now).total_seconds()))


async def clear_attempts(db_session: AsyncSession, limit: RateLimit, subject: str) -> None:
    await db_session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.key_hash == limit.hash_key(subject))
    )


async def delete_expired_rate_limit_counters() -> None:
    async with open_db_session() as db_session:
        await db_session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
        )
