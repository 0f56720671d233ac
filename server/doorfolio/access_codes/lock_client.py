"""HTTP client for the lock service. A call that it does not confirm raises LockServiceUnavailableError."""

import asyncio
from functools import cache
from http import HTTPStatus
from ssl import SSLContext
from urllib.parse import quote

import httpx
from pydantic import BaseModel, Field, ValidationError

from doorfolio.access_codes.errors import LockServiceUnavailableError
from doorfolio.config import get_settings
from doorfolio.models.access_code import AccessCode


class CodeMissingError(LockServiceUnavailableError):
    """The lock does not have the code, or has deleted it."""


class CodeReply(BaseModel):
    code: str = Field(pattern=r"^[0-9]{6,8}$")


async def put_code(code: AccessCode) -> str:
    """Create the code or move its window, and return its digits."""
    window = {"validFrom": code.valid_from.isoformat(), "validTo": code.valid_to.isoformat()}
    response = await send_request("PUT", code, window)
    if response.status_code == HTTPStatus.GONE:
        raise CodeMissingError(f"lock service has deleted access_code_id={code.id}")
    return parse_digits(response)


async def fetch_digits(code: AccessCode) -> str:
    response = await send_request("GET", code)
    if response.status_code == HTTPStatus.NOT_FOUND:
        raise CodeMissingError(f"lock service does not have access_code_id={code.id}")
    return parse_digits(response)


async def delete_code(code: AccessCode) -> None:
    response = await send_request("DELETE", code)
    require_status(response, HTTPStatus.NO_CONTENT)


@cache
def get_ssl_context() -> SSLContext:
    """Load the CA certificates once, because loading blocks the event loop."""
    return httpx.create_ssl_context()


async def send_request(method: str, code: AccessCode, body: dict[str, str] | None = None) -> httpx.Response:
    settings = get_settings()
    path = f"/locks/{quote(code.lock_id, safe='')}/codes/{code.id}"
    # A client per call shares no connection pool, so calls to an unresponsive lock cannot delay the others.
    client = httpx.AsyncClient(
        base_url=str(settings.lock_service_url),
        headers={"Authorization": f"Bearer {settings.lock_service_token.get_secret_value()}"},
        verify=get_ssl_context(),
        timeout=None,
    )
    try:
        # httpx's own timeouts apply to each read, so they do not bound a reply that arrives slowly.
        async with client, asyncio.timeout(settings.lock_service_timeout_seconds):
            return await client.request(method, path, json=body)
    except (httpx.HTTPError, TimeoutError) as error:
        raise LockServiceUnavailableError(f"lock service {method} failed: {type(error).__name__}") from error


def require_status(response: httpx.Response, expected_status: HTTPStatus) -> None:
    if response.status_code != expected_status:
        raise LockServiceUnavailableError(
            f"lock service {response.request.method} returned status={response.status_code}, "
            f"expected {expected_status.value}"
        )


def parse_digits(response: httpx.Response) -> str:
    require_status(response, HTTPStatus.OK)
    try:
        return CodeReply.model_validate_json(response.content).code
    except ValidationError:
        # The ValidationError quotes the body, which can hold digits, so it is not chained.
        raise LockServiceUnavailableError("lock service reply has no code of 6 to 8 digits") from None
