import gc
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from doorfolio.access_codes.lock_sync import wait_for_lock_sync_tasks
from doorfolio.caching import NoStoreMiddleware
from doorfolio.config import get_settings
from doorfolio.database import get_engine
from doorfolio.error_responses import describe_errors, register_error_handlers
from doorfolio.events.listener import run_event_listener
from doorfolio.logs import REQUEST_ID_HEADER, RequestLogMiddleware, configure_logging
from doorfolio.routers import ROUTERS
from doorfolio.scheduler import run_scheduler

# An upload route raises this limit with its own `max_body_size` argument.
MAX_JSON_BODY_BYTES = 256 * 1024
# Concurrent requests keep more objects alive than the default threshold, which makes collections constant.
GARBAGE_COLLECTION_THRESHOLD = 10_000


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    async with AsyncExitStack() as stack:
        stack.push_async_callback(get_engine().dispose)
        await stack.enter_async_context(run_event_listener())
        stack.push_async_callback(wait_for_lock_sync_tasks)
        await stack.enter_async_context(run_scheduler())
        yield


def build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def build_api() -> FastAPI:
    """Build the part of the application that needs no configuration, which defines the OpenAPI document."""
    app = FastAPI(
        title="Doorfolio API",
        version=version("doorfolio"),
        # The documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=build_operation_id,
        responses=describe_errors(),
        max_body_size=MAX_JSON_BODY_BYTES,
        lifespan=run_background_services,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app() -> FastAPI:
    settings = get_settings()
    configure_logging(settings.log_level)
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)

    app = build_api()
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Date", "Retry-After", REQUEST_ID_HEADER],
    )
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app
