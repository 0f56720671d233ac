import asyncio

import asyncpg
import pytest
from sqlalchemy import NullPool, func, select, text
from sqlalchemy.ext.asyncio import create_async_engine

from doorfolio.agents.locking import select_agent_for_update
from doorfolio.database import MAX_CONCURRENT_CHECKOUTS, get_engine, open_db_session
from doorfolio.models.base import Base
from tests.factories.accounts import create_auth_headers
from tests.support.databases import create_temporary_database, drop_connections, run_alembic
from tests.support.live_server import find_free_port
from tests.support.visits import post_visit

SELECT_DEFINITIONS = text("""
    SELECT conname || ' ' || pg_get_constraintdef(oid) FROM pg_constraint
        WHERE connamespace = 'public'::regnamespace AND conname NOT LIKE 'alembic_%'
    UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' AND tablename <> 'alembic_version'
    UNION SELECT enumtypid::regtype || ' ' || enumlabel FROM pg_enum
""")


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


async def test_new_session_does_not_overtake_the_queue_for_connections():
    waiting_clients, overtaken_counts = [], []

    async def open_sessions(client_index):
        for _ in range(3):
            waiting_clients.append(client_index)
            async with open_db_session() as db_session:
                await db_session.connection()
                overtaken_counts.append(waiting_clients.index(client_index))
                waiting_clients.remove(client_index)
                await db_session.execute(select(1))

    await asyncio.gather(*(open_sessions(client_index) for client_index in range(50)))

    assert max(overtaken_counts) < MAX_CONCURRENT_CHECKOUTS


async def test_health_returns_503_while_the_database_is_unreachable(start_server):
    server = await start_server(DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/doorfolio")

    async with server.build_client() as client:
        response = await client.get("/health")

    assert response.status_code == 503


async def test_write_returns_503_while_a_stalled_transaction_holds_its_row(start_server, agent, assignment):
    server = await start_server(DATABASE_TIMEOUT_SECONDS="3")

    async with (
        server.build_client(await create_auth_headers(agent)) as client,
        open_db_session() as db_session,
    ):
        await select_agent_for_update(db_session, agent.id)
        response = await post_visit(client, assignment)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_migrations_build_the_schema_of_the_models(database_url):
    assert "No new upgrade operations detected" in run_alembic(database_url, "check")


async def test_migrations_build_the_constraints_indexes_and_enums_of_the_models(unmigrated_database_url):
    """`alembic check` does not compare constraint expressions, index predicates or enum values."""
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: asyncpg.connect(unmigrated_database_url),
        poolclass=NullPool,
    )
    async with engine.connect() as connection:
        await connection.execute(text("CREATE EXTENSION btree_gist"))
        await connection.run_sync(Base.metadata.create_all)
        model_definitions = set(await connection.scalars(SELECT_DEFINITIONS))

    async with open_db_session() as db_session:
        migrated_definitions = set(await db_session.scalars(SELECT_DEFINITIONS))

    assert migrated_definitions == model_definitions


def test_migrations_can_be_reverted_and_reapplied(unmigrated_database_url):
    run_alembic(unmigrated_database_url, "upgrade", "head")

    run_alembic(unmigrated_database_url, "downgrade", "base")
    run_alembic(unmigrated_database_url, "upgrade", "head")

    assert "(head)" in run_alembic(unmigrated_database_url, "current")
