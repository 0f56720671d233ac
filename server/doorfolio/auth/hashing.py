import hmac

from anyio import CapacityLimiter, to_thread
from passlib.context import CryptContext

from doorfolio.config import get_settings

password_context = CryptContext(schemes=["argon2"])

# Argon2 is expensive by design. The limiter keeps a burst of sign-ins from starving other requests.
hashing_limiter = CapacityLimiter(2)


async def hash_password(password: str) -> str:
    return await to_thread.run_sync(password_context.hash, password, limiter=hashing_limiter)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash=None`, passlib verifies a dummy hash, so an unknown email takes equally long."""
    return await to_thread.run_sync(password_context.verify, password, password_hash, limiter=hashing_limiter)


def compute_keyed_hash(value: str) -> str:
    """Hash a low-entropy `value` with the server's secret, so that a database dump cannot be brute-forced."""
    secret = get_settings().jwt_secret.get_secret_value()
    return hmac.new(secret.encode(), value.encode(), "sha256").hexdigest()
