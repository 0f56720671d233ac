"""The /events WebSocket.

The client sends `{token}`. The server replies `{type: "ready"}`, then sends `{type, id}` for each change,
`{type: "resync"}` after lost events and `{type: "heartbeat"}` while idle. A close code is 4000 plus the
equivalent HTTP status.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from doorfolio.errors import ApiError, UnauthenticatedError
from doorfolio.events.errors import TokenTimeoutError
from doorfolio.events.schemas import TokenMessage
from doorfolio.events.service import forward_events

TOKEN_TIMEOUT_SECONDS = 5
CLOSE_CODE_OFFSET = 4000

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    async with close_on_error(websocket):
        token = await receive_token(websocket)
        async with asyncio.TaskGroup() as task_group:
            sender_task = task_group.create_task(send_events(websocket, token))
            await wait_for_disconnect(websocket)
            sender_task.cancel()


@asynccontextmanager
async def close_on_error(websocket: WebSocket) -> AsyncIterator[None]:
    with suppress(WebSocketDisconnect):
        try:
            yield
        except ApiError as error:
            await websocket.close(CLOSE_CODE_OFFSET + error.status_code, error.code)


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
            return TokenMessage.model_validate_json(await websocket.receive_text()).token
    except TimeoutError as error:
        raise TokenTimeoutError(f"no message within timeout_seconds={TOKEN_TIMEOUT_SECONDS}") from error
    # receive_text raises KeyError for a binary message.
    except (KeyError, ValidationError) as error:
        raise UnauthenticatedError("first message must be a JSON text with a token") from error


async def send_events(websocket: WebSocket, token: str) -> None:
    async with close_on_error(websocket):
        await forward_events(token, websocket.send_json)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
