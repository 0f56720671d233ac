from sqlalchemy import text

from doorfolio.database import open_db_session
from doorfolio.models.base import Base
from tests.factories.accounts import create_auth_headers
from tests.factories.properties import create_assignment
from tests.factories.visits import create_access_code, create_visit
from tests.support.access_codes import issue_code, read_current_code
from tests.support.visits import patch_visit

# Eight digits, so that an id or a timestamp does not contain them by chance.
DIGITS = "48291357"


async def fetch_access_log(operations_client, **params):
    return (await operations_client.get("/operations/access-codes", params=params)).json()["items"]


async def run_code_lifecycle(client, visit, lock_service):
    """Issue a code with DIGITS, extend it, read it and revoke it."""
    await lock_service.set_behavior(next_code=DIGITS)
    await issue_code(client, visit)
    await patch_visit(client, visit, durationMin=45)
    assert (await read_current_code(client, visit)).json()["code"] == DIGITS
    await patch_visit(client, visit, status="cancelled")


async def dump_tables():
    statement = " UNION ALL ".join(f"SELECT t::text FROM {name} AS t" for name in Base.metadata.tables)
    async with open_db_session() as db_session:
        return "\n".join(await db_session.scalars(text(statement)))


async def test_entry_stays_after_the_visit_is_deleted(agent_client, operations_client, visit, issued_code):
    await agent_client.delete(f"/visits/{visit.id}")

    [entry] = await fetch_access_log(operations_client)

    expected = {
        "visitId": None,
        "agentId": str(visit.agent_id),
        "lockId": "lk_7",
        "issuedAt": issued_code["issuedAt"],
        "revocationReason": "visit_deleted",
    }
    assert entry.items() >= expected.items()


async def test_log_filters_by_property(operations_client, agent, visit, issued_code):
    await create_access_code(await create_visit(await create_assignment(agent)))

    entries = await fetch_access_log(operations_client, propertyId=str(visit.property_id))

    assert [entry["id"] for entry in entries] == [issued_code["id"]]


async def test_log_separates_unconfirmed_from_confirmed_revocations(
    agent_client, operations_client, visit, issued_code, lock_service
):
    replacement = await issue_code(agent_client, visit)
    async with lock_service.fail_requests():
        await patch_visit(agent_client, visit, status="cancelled")

    unconfirmed_entries = await fetch_access_log(operations_client, lockSyncPending=True)
    confirmed_entries = await fetch_access_log(operations_client, lockSyncPending=False)

    assert [entry["id"] for entry in unconfirmed_entries] == [replacement["id"]]
    assert [entry["id"] for entry in confirmed_entries] == [issued_code["id"]]


async def test_digits_reach_no_table(agent_client, visit, lock_service):
    await run_code_lifecycle(agent_client, visit, lock_service)

    table_dump = await dump_tables()

    assert "visit_cancelled" in table_dump
    assert DIGITS not in table_dump


async def test_digits_reach_no_server_log(agent, visit, lock_service, start_server):
    server = await start_server(LOG_LEVEL="DEBUG")

    async with server.build_client(await create_auth_headers(agent)) as client:
        await run_code_lifecycle(client, visit, lock_service)
    await server.stop()

    server_log = server.log_path.read_text()
    assert "/access-codes/current" in server_log
    assert DIGITS not in server_log
