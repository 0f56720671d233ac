import asyncio

POLL_INTERVAL_SECONDS = 0.05


async def wait_until(condition, timeout_seconds=60):
    """Poll the coroutine function `condition` and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            if result := await condition():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
