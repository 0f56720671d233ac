import httpx
import pytest
from sqlalchemy import func, select

from doorfolio.database import get_engine, open_db_session
from tests.support.databases import create_temporary_database, drop_connections, run_alembic
from tests.support.live_server import find_free_port


@pytest.fixture
async def unmigrated_database_url():
    async with create_temporary_database() as url:
        yield url


async def test_service_recovers_after_all_connections_are_dropped(client, database_url):
    await drop_connections(database_url)

    first_response = await client.get("/health")
    second_response = await client.get("/health")

    assert first_response.json()["code"] == "database_unavailable"
    assert second_response.status_code == 200


async def test_connection_runs_transactions_again_after_a_get_request(client):
    await get_engine().dispose()
    await client.get("/health")

    async with open_db_session() as db_session:
        transaction_ids = {await db_session.scalar(select(func.txid_current())) for _ in range(2)}

    assert len(transaction_ids) == 1


async def test_health_returns_503_while_the_database_is_unreachable(start_server):
    server = await start_server(DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/doorfolio")

    async with httpx.AsyncClient(base_url=server.url) as client:
        response = await client.get("/health")

    assert response.status_code == 503


def test_migrations_build_the_schema_of_the_models(database_url):
    assert "No new upgrade operations detected" in run_alembic(database_url, "check")


def test_migrations_can_be_reverted_and_reapplied(unmigrated_database_url):
    run_alembic(unmigrated_database_url, "upgrade", "head")

    run_alembic(unmigrated_database_url, "downgrade", "base")
    run_alembic(unmigrated_database_url, "upgrade", "head")

    assert "(head)" in run_alembic(unmigrated_database_url, "current")
