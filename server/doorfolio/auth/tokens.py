"""A token names a session row and has no expiry of its own: the row decides whether it is valid."""

from functools import cache
from uuid import UUID

import jwt

from doorfolio.config import get_settings
from doorfolio.errors import UnauthenticatedError

ALGORITHM = "HS256"


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().jwt_secret.get_secret_value(), ALGORITHM)


def encode_token(session_id: UUID) -> str:
    return jwt.encode({"sid": str(session_id)}, get_signing_key())


def decode_token(token: str) -> UUID:
    """Return the session id in `token`."""
    try:
        claims = jwt.decode(token, get_signing_key(), algorithms=[ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("bearer token is not a valid session token") from error
    return UUID(claims["sid"])
