import os
import subprocess
import sys
from uuid import uuid4

import asyncpg
import pytest

from tests.support.databases import (
    SERVER_DIRECTORY,
    build_database_url,
    create_temporary_database,
    execute_admin_statement,
)
from tests.support.live_server import find_free_port


def run_database_command(command, database_url):
    return subprocess.run(
        [sys.executable, "-m", "dev.database", command],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url},
        capture_output=True,
        text=True,
    )


@pytest.fixture
async def prepared_database_url():
    database_name = f"doorfolio_test_{uuid4().hex}"
    url = build_database_url(database_name)
    try:
        run_database_command("prepare", url).check_returncode()
        yield url
    finally:
        await execute_admin_statement(f"DROP DATABASE IF EXISTS {database_name} WITH (FORCE)")


def test_prepare_keeps_existing_data(prepared_database_url):
    result = run_database_command("prepare", prepared_database_url)

    assert "with its existing data" in result.stdout


def test_reset_seeds_again(prepared_database_url):
    result = run_database_command("reset", prepared_database_url)

    assert "with new sample data" in result.stdout


async def test_drop_deletes_a_prepared_database(prepared_database_url):
    run_database_command("drop", prepared_database_url)

    with pytest.raises(asyncpg.InvalidCatalogNameError):
        await asyncpg.connect(prepared_database_url)


async def test_drop_refuses_a_database_that_prepare_did_not_create():
    async with create_temporary_database() as url:
        result = run_database_command("drop", url)

    assert result.returncode == 1
    assert "was not dropped" in result.stderr


def test_unreachable_server_is_reported_in_one_line_without_the_password():
    address = f"127.0.0.1:{find_free_port()}/doorfolio"

    result = run_database_command("prepare", f"postgresql://aino:secret@{address}")

    assert result.returncode == 1
    assert result.stderr.splitlines() == [
        f"PostgreSQL is not reachable at postgresql://aino:***@{address}. Start it, or set DATABASE_URL."
    ]
