"""The `doorfolio` command: operations tasks over the same services as the HTTP API."""

import asyncio
import json
from collections.abc import Awaitable, Callable
from typing import TypeVar

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.access_codes.lock_sync import wait_for_lock_sync_tasks
from doorfolio.auth import api_keys
from doorfolio.database import get_engine, open_db_session
from doorfolio.errors import ApiError
from doorfolio.main import build_api

ResultT = TypeVar("ResultT")

app = typer.Typer(help="Operate a Doorfolio server.", no_args_is_help=True, add_completion=False)


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    async def run_operation() -> ResultT:
        try:
            async with open_db_session() as db_session:
                return await operation(db_session)
        finally:
            await wait_for_lock_sync_tasks()
            await get_engine().dispose()

    try:
        return asyncio.run(run_operation())
    except ApiError as error:
        raise SystemExit(f"{error.code}: {error.detail}") from error


@app.command()
def create_api_key(name: str) -> None:
    """Create an operations API key and print it. It cannot be shown again."""
    typer.echo(run_in_transaction(lambda db_session: api_keys.create_api_key(db_session, name)))


@app.command()
def print_openapi() -> None:
    """Print the OpenAPI document. Needs no configuration."""
    typer.echo(json.dumps(build_api().openapi(), indent=2))
