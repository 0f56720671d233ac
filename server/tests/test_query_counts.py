"""Checks every route that takes `limit`. A new list fails here until `create_listed_rows` gives it rows."""

import pytest

from doorfolio.main import build_api
from doorfolio.models.notification import Notification, NotificationKind
from doorfolio.models.operations import AuditLogEntry
from doorfolio.models.telemetry import Diagnostic
from tests.factories.accounts import create_agent, create_session
from tests.factories.properties import (
    create_assignment,
    create_leased_assignment,
    create_payout_line,
    create_property,
)
from tests.factories.rows import insert_row
from tests.factories.training import create_training_module
from tests.factories.visits import create_access_code, create_visit, get_time_from_now
from tests.support.recorders import record_statements

ROW_COUNT = 3
LIST_PATHS = [
    path
    for path, operations in build_api().openapi()["paths"].items()
    if any(parameter["name"] == "limit" for parameter in operations.get("get", {}).get("parameters", []))
]


async def create_listed_rows(agent, index):
    """Add at least one row to every list."""
    await create_agent()
    await create_session(agent.account_id)
    await create_training_module(order=index)
    await create_property()
    await create_payout_line(await create_leased_assignment(agent))
    visit = await create_visit(await create_assignment(agent), start=get_time_from_now(days=index))
    await create_access_code(visit)
    await insert_row(Notification(agent_id=agent.id, kind=NotificationKind.PAYOUT_PAID))
    await insert_row(AuditLogEntry(actor="cli", action="create-api-key"))
    await insert_row(
        Diagnostic(account_id=agent.account_id, kind="crash", message="", app_version="1", platform="ios")
    )


async def count_queries(client, path, page_size):
    with record_statements() as statements:
        response = await client.get(path, params={"limit": page_size})
    assert len(response.json()["items"]) == page_size
    return len(statements)


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_query_count_is_independent_of_page_size(agent, agent_client, operations_client, path):
    client = operations_client if path.startswith("/operations/") else agent_client
    for index in range(ROW_COUNT):
        await create_listed_rows(agent, index)

    small_page_query_count = await count_queries(client, path, page_size=1)
    large_page_query_count = await count_queries(client, path, page_size=ROW_COUNT)

    assert large_page_query_count == small_page_query_count > 0
