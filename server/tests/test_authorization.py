"""Checks every route in the route table. A route that is not listed here must require an active agent."""

from collections import defaultdict
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from doorfolio.main import build_api
from doorfolio.models.agent import AgentStatus
from doorfolio.models.notification import Notification, NotificationKind
from tests.factories.accounts import (
    build_auth_headers,
    create_account,
    create_agent,
    create_auth_headers,
    create_session,
    create_token,
)
from tests.factories.properties import create_leased_assignment, create_payout_line
from tests.factories.rows import insert_row
from tests.factories.visits import create_visit, get_time_from_now
from tests.support.access_codes import issue_code

# The WebSocket route has no methods; tests/events covers its authentication.
ALL_ROUTES = {
    f"{method} {route.path}"
    for route in iter_route_contexts(build_api().routes)
    for method in route.methods or []
    if method != "HEAD"
}
PUBLIC_ROUTES = {
    "GET /delete-account",
    "GET /health",
    "GET /media/photos/{photo_id}/{size}.webp",
    "GET /openapi.json",
    "GET /platform-settings",
    "GET /privacy",
    "GET /training-modules/{module_id}/body",
    "POST /auth/accounts",
    "POST /auth/password-reset-requests",
    "POST /auth/password-resets",
    "POST /auth/session",
    "POST /delete-account",
}
ACCOUNT_ROUTES = {
    "DELETE /auth/session",
    "DELETE /auth/sessions/{session_id}",
    "GET /account/export",
    "GET /agents/me",
    "GET /auth/sessions",
    "POST /account/deletion",
    "POST /agents",
    "POST /diagnostics",
    "POST /usage-events",
    "PUT /auth/password",
}
APPLICANT_ROUTES = {
    "GET /training-modules",
    "PATCH /agents/me",
    "POST /activation-requests",
    "POST /training-progress",
}
PROTECTED_ROUTES = ALL_ROUTES - PUBLIC_ROUTES
OPERATIONS_ROUTES = {route for route in PROTECTED_ROUTES if " /operations/" in route}
APP_ROUTES = PROTECTED_ROUTES - OPERATIONS_ROUTES
PARTNER_ROUTES = APP_ROUTES - ACCOUNT_ROUTES - APPLICANT_ROUTES
RECORD_ROUTES = {route for route in APP_ROUTES if "_id}" in route}
COLLECTION_ROUTES = {route for route in APP_ROUTES - RECORD_ROUTES if route.startswith("GET ")}


async def call_route(client, route, *, headers=None, record_ids=None):
    method, path = route.split()
    url = path.format_map(defaultdict(uuid4, record_ids or {}, year=2027))
    return await client.request(method, url, json={}, headers=headers)


@pytest.fixture
async def record_ids(agent, agent_client, assignment, lock_service):
    """The id of one record of each kind that `agent` owns, by path parameter name."""
    visit = await create_visit(assignment, start=get_time_from_now(minutes=10))
    await issue_code(agent_client, visit)
    notification = await insert_row(Notification(agent_id=agent.id, kind=NotificationKind.PAYOUT_PAID))
    return {
        "assignment_id": assignment.id,
        "notification_id": notification.id,
        "payout_line_id": (await create_payout_line(await create_leased_assignment(agent))).id,
        "property_id": assignment.property_id,
        "session_id": (await create_session(agent.account_id)).id,
        "visit_id": visit.id,
    }


def test_every_listed_route_exists():
    assert set() == (PUBLIC_ROUTES | ACCOUNT_ROUTES | APPLICANT_ROUTES) - ALL_ROUTES


@pytest.mark.parametrize("route", sorted(PROTECTED_ROUTES))
async def test_protected_route_refuses_an_anonymous_caller(client, route):
    response = await call_route(client, route)

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


@pytest.mark.parametrize("route", sorted(OPERATIONS_ROUTES))
async def test_operations_route_refuses_a_session_token(agent_client, route):
    response = await call_route(agent_client, route)

    assert response.status_code == 401


@pytest.mark.parametrize("route", sorted(APP_ROUTES))
async def test_app_route_refuses_an_api_key(operations_client, route):
    response = await call_route(operations_client, route)

    assert response.status_code == 401


@pytest.mark.parametrize("route", sorted(APPLICANT_ROUTES | PARTNER_ROUTES))
async def test_agent_route_refuses_an_unregistered_account(client, route):
    headers = build_auth_headers(await create_token((await create_account()).id))

    response = await call_route(client, route, headers=headers)

    assert (response.status_code, response.json()["code"]) == (403, "agent_not_active")


@pytest.mark.parametrize("status", sorted(set(AgentStatus) - {AgentStatus.ACTIVE}))
@pytest.mark.parametrize("route", sorted(PARTNER_ROUTES))
async def test_partner_route_refuses_an_agent_who_is_not_active(client, route, status):
    headers = await create_auth_headers(await create_agent(status=status))

    response = await call_route(client, route, headers=headers)

    assert (response.status_code, response.json()["code"]) == (403, "agent_not_active")


@pytest.mark.parametrize("route", sorted(RECORD_ROUTES))
async def test_record_route_serves_the_owner(agent_client, record_ids, route):
    response = await call_route(agent_client, route, record_ids=record_ids)

    assert response.is_success


@pytest.mark.parametrize("route", sorted(RECORD_ROUTES))
async def test_record_route_returns_404_to_another_agent(client, record_ids, route):
    headers = await create_auth_headers(await create_agent())

    response = await call_route(client, route, headers=headers, record_ids=record_ids)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("route", sorted(COLLECTION_ROUTES))
async def test_collection_route_returns_no_record_of_another_agent(client, record_ids, route):
    headers = await create_auth_headers(await create_agent())

    response = await call_route(client, route, headers=headers)

    assert response.status_code == 200
    assert [name for name, record_id in record_ids.items() if str(record_id) in response.text] == []
