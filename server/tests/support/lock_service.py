"""The lock simulator as a test fixture, served over HTTP from the test's own event loop."""

import asyncio
import socket
from contextlib import asynccontextmanager

import httpx
import uvicorn

from dev.lock_simulator import create_app
from doorfolio.access_codes.lock_sync import wait_for_lock_sync_tasks
from tests.support.waiting import wait_until


class LockService:
    def __init__(self, client):
        self.client = client
        self.url = str(client.base_url)

    async def set_behavior(self, mode="normal", *, next_code=None, lock_id=None):
        body = {"mode": mode, "nextCode": next_code, "lockId": lock_id}
        (await self.client.put("/behavior", json=body)).raise_for_status()

    async def accepts_code(self, digits, *, lock_id="lk_7", at=None):
        """Enter `digits` on the keypad, once the in-process application has sent its changes."""
        await wait_for_lock_sync_tasks()
        body = {"code": digits, "at": at and at.isoformat()}
        return (await self.client.post(f"/locks/{lock_id}/verifications", json=body)).json()["accepted"]

    async def wait_for_held_requests(self, request_count=1):
        async def are_requests_held():
            return (await self.client.get("/health")).json()["heldRequestCount"] >= request_count

        await wait_until(are_requests_held)

    @asynccontextmanager
    async def hold_request(self, coroutine, *, next_code=None):
        """Run the block while `coroutine` waits for the lock service. Its task is done after the block."""
        await self.set_behavior("hang")
        task = asyncio.create_task(coroutine)
        await self.wait_for_held_requests()
        yield task
        await self.set_behavior("normal", next_code=next_code)
        await asyncio.wait([task])

    @asynccontextmanager
    async def fail_requests(self):
        """Fail every lock service call that the block causes."""
        await wait_for_lock_sync_tasks()
        await self.set_behavior("fail")
        yield
        await wait_for_lock_sync_tasks()
        await self.set_behavior("normal")


@asynccontextmanager
async def run_lock_service(token):
    server = uvicorn.Server(uvicorn.Config(create_app(token), log_config=None, lifespan="off", ws="none"))
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        url = f"http://127.0.0.1:{listening_socket.getsockname()[1]}"
        serve_task = asyncio.create_task(server.serve([listening_socket]))
        async with httpx.AsyncClient(base_url=url, headers={"Authorization": f"Bearer {token}"}) as client:
            lock_service = LockService(client)
            yield lock_service
            await lock_service.set_behavior("normal")
        await wait_for_lock_sync_tasks()
        server.should_exit = True
        await serve_task
