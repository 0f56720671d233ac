import asyncio
import os
import socket
import sys
from dataclasses import dataclass
from pathlib import Path

import httpx

from tests.support.waiting import wait_until

STARTUP_TIMEOUT_SECONDS = 180


def find_free_port():
    with socket.socket() as probe_socket:
        probe_socket.bind(("127.0.0.1", 0))
        return probe_socket.getsockname()[1]


@dataclass
class LiveServer:
    """A `doorfolio-server` process, with its scheduler and event listener."""

    log_path: Path
    port: int
    process: asyncio.subprocess.Process | None = None

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"

    def build_client(self, headers=None):
        return httpx.AsyncClient(base_url=self.url, headers=headers, timeout=60)

    async def start(self, worker_count, environment):
        with self.log_path.open("w") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "doorfolio.server"),
                *("--port", str(self.port), "--workers", str(worker_count)),
                env=os.environ | environment,
                stdout=log_file,
                stderr=log_file,
            )

        async def are_workers_ready():
            log = self.log_path.read_text()
            assert self.process.returncode is None, log
            return "Uvicorn running" in log and log.count("Application startup complete") >= worker_count

        await wait_until(are_workers_ready, STARTUP_TIMEOUT_SECONDS)

    async def stop(self):
        if self.process.returncode is None:
            self.process.terminate()
            await self.process.wait()
