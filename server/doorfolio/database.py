import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import cache
from typing import Annotated

import asyncpg
from fastapi import Depends, Request
from sqlalchemy import exc
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from doorfolio.config import get_database_settings
from doorfolio.errors import DatabaseUnavailableError

# A limit of 1 would admit one request per iteration of the event loop, which lowers the throughput.
MAX_CONCURRENT_CHECKOUTS = 10

checkout_semaphore = asyncio.Semaphore(MAX_CONCURRENT_CHECKOUTS)


async def connect_to_database() -> "asyncpg.Connection[asyncpg.Record]":
    """Open a connection. asyncpg parses DATABASE_URL itself, so libpq options such as sslmode apply."""
    settings = get_database_settings()
    try:
        return await asyncpg.connect(
            settings.database_url,
            timeout=settings.database_timeout_seconds,
            # A host that fails in a transaction keeps its row locks. Waiting for them would fill the pool.
            server_settings={"lock_timeout": f"{settings.database_timeout_seconds}s"},
        )
    except (OSError, asyncpg.PostgresError) as error:
        raise DatabaseUnavailableError(f"database connection failed: {type(error).__name__}") from error


@cache
def get_autocommit_engine() -> AsyncEngine:
    """Return the engine for reads, which sends no BEGIN or COMMIT.

    It owns the pool, because changing the isolation level costs time at each checkout and most requests read.
    """
    # pool_pre_ping would add round trips to every request. Without it, the first statement on a
    # dropped connection fails with 503 and SQLAlchemy replaces every connection in the pool.
    settings = get_database_settings()
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=connect_to_database,
        isolation_level="AUTOCOMMIT",
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=settings.database_timeout_seconds,
        hide_parameters=True,
    )


@cache
def get_engine() -> AsyncEngine:
    """Return the engine for transactions. It shares the pool of `get_autocommit_engine`."""
    return get_autocommit_engine().execution_options(isolation_level="READ COMMITTED")


async def check_out_connection(db_session: AsyncSession) -> None:
    """Wait for a pooled connection, approximately in order of arrival.

    The pool alone lets a new request overtake a waiting one, so under load some would wait until the timeout.
    """
    try:
        async with asyncio.timeout(get_database_settings().database_timeout_seconds), checkout_semaphore:
            await db_session.connection()
    except TimeoutError as error:
        raise exc.TimeoutError from error


@asynccontextmanager
async def open_db_session(engine: AsyncEngine | None = None) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits when the block ends and rolls back when it raises."""
    try:
        async with AsyncSession(engine or get_engine(), expire_on_commit=False) as db_session:
            await check_out_connection(db_session)
            yield db_session
            await db_session.commit()
    except exc.TimeoutError as error:
        raise DatabaseUnavailableError("timed out waiting for a pooled database connection") from error
    except ConnectionError as error:
        raise DatabaseUnavailableError("database connection was reset") from error
    except exc.DBAPIError as error:
        if error.connection_invalidated:
            raise DatabaseUnavailableError("database connection was closed") from error
        if getattr(error.orig, "sqlstate", None) == asyncpg.LockNotAvailableError.sqlstate:
            raise DatabaseUnavailableError("timed out waiting for a database lock") from error
        raise


async def provide_db_session(request: Request) -> AsyncIterator[AsyncSession]:
    # A GET locks no rows, and READ COMMITTED gives each statement its own snapshot in any case, so a
    # transaction would only add two round trips.
    engine = get_autocommit_engine() if request.method == "GET" else get_engine()
    async with open_db_session(engine) as db_session:
        yield db_session


# scope="function" commits before the response is sent, so a failed commit is never reported as 2xx.
DbSession = Annotated[AsyncSession, Depends(provide_db_session, scope="function")]
