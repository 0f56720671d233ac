import hashlib
import secrets
from collections.abc import Sequence

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.auth.errors import ApiKeyNameTakenError
from doorfolio.clock import get_current_time
from doorfolio.errors import NotFoundError, UnauthenticatedError
from doorfolio.models.operations import ApiKey


def hash_api_key(secret: str) -> str:
    # A key has 256 random bits, so a fast unsalted hash is sufficient.
    return hashlib.sha256(secret.encode()).hexdigest()


async def create_api_key(db_session: AsyncSession, name: str) -> str:
    """Create a key and return its secret, which is not stored."""
    secret = f"dfk_{secrets.token_urlsafe(32)}"
    api_key_id = await db_session.scalar(
        insert(ApiKey)
        .values(name=name, key_hash=hash_api_key(secret))
        .on_conflict_do_nothing()
        .returning(ApiKey.id)
    )
    if api_key_id is None:
        raise ApiKeyNameTakenError(f"an active API key with name={name!r} already exists")
    return secret


async def list_api_keys(db_session: AsyncSession) -> Sequence[ApiKey]:
    return (await db_session.scalars(select(ApiKey).order_by(ApiKey.created_at))).all()


async def revoke_api_key(db_session: AsyncSession, name: str) -> None:
    api_key_id = await db_session.scalar(
        update(ApiKey)
        .where(ApiKey.name == name, ApiKey.revoked_at.is_(None))
        .values(revoked_at=get_current_time())
        .returning(ApiKey.id)
    )
    if api_key_id is None:
        raise NotFoundError(f"no active API key has name={name!r}")


async def authenticate_api_key(db_session: AsyncSession, secret: str) -> ApiKey:
    api_key = await db_session.scalar(
        select(ApiKey).where(ApiKey.key_hash == hash_api_key(secret), ApiKey.revoked_at.is_(None))
    )
    if api_key is None:
        raise UnauthenticatedError("bearer token is not an active API key")
    return api_key
