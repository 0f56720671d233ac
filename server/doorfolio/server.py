"""Runs the application under uvicorn, with the settings that an ASGI application cannot set itself."""

from pathlib import Path

import uvicorn

# A client sends only its token. uvicorn's default lets an anonymous client make a worker buffer 16 MB.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# On a busy host, a worker can need longer than uvicorn's default of 5 s to import the application.
WORKER_HEALTHCHECK_TIMEOUT_SECONDS = 120
GRACEFUL_SHUTDOWN_TIMEOUT_SECONDS = 30


def run_server(*, host: str, port: int, worker_count: int, reload: bool) -> None:
    uvicorn.run(
        "doorfolio.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        reload=reload,
        reload_dirs=str(Path(__file__).parent) if reload else None,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # Compression doubles the memory of each socket.
        ws_per_message_deflate=False,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_TIMEOUT_SECONDS,
    )
