"""The `doorfolio-server` command: uvicorn, with the settings that an ASGI application cannot set itself.

The supervisor and each photo decoder process load this module, so it must not import the application.
"""

from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from doorfolio.config import get_settings
from doorfolio.exit_status import exit_on_error

# A client sends only its token. uvicorn's default lets an anonymous client make a worker buffer 16 MB.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# On a busy host, a worker can need longer than uvicorn's default of 5 s to import the application.
WORKER_HEALTHCHECK_TIMEOUT_SECONDS = 120
GRACEFUL_SHUTDOWN_TIMEOUT_SECONDS = 30

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@app.command()
def run_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    worker_count: Annotated[int, typer.Option("--workers", min=1)] = 1,
    reload: Annotated[bool, typer.Option("--reload", help="Restart when a source file changes.")] = False,
) -> None:
    """Serve the API and the event socket, and run the periodic jobs."""
    with exit_on_error():
        get_settings()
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


if __name__ == "__main__":
    app()
