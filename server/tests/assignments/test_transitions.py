import pytest

from doorfolio.assignments.service import end_unleased_assignments
from doorfolio.database import open_db_session
from doorfolio.events.publisher import Event
from doorfolio.models.notification import Notification
from tests.factories.accounts import create_agent
from tests.factories.properties import create_assignment
from tests.factories.rows import reload_row, select_rows
from tests.factories.visits import create_visit, get_time_from_now
from tests.support.access_codes import issue_code
from tests.support.recorders import record_events

LEASE_FIELDS = {"leaseStart": "2090-01-01", "leaseEnd": "2090-12-31", "monthlyRent": 900}
ALLOWED_TRANSITIONS = [
    ("reserved", "marketing"),
    ("marketing", "leased"),
    ("reserved", "ended"),
    ("marketing", "ended"),
    ("leased", "ended"),
]


async def change_state(operations_client, assignment, state):
    payload = {"state": state} | (LEASE_FIELDS if state == "leased" else {})
    return await operations_client.patch(f"/operations/assignments/{assignment.id}", json=payload)


@pytest.mark.parametrize(("state", "new_state"), [("reserved", "marketing"), ("marketing", "leased")])
async def test_property_status_mirrors_the_new_state(operations_client, agent, state, new_state):
    assignment = await create_assignment(agent, state=state)

    response = await change_state(operations_client, assignment, new_state)

    assert response.json()["state"] == new_state
    assert (await reload_row(assignment.property)).status == new_state


@pytest.mark.parametrize("state", ["reserved", "marketing", "leased"])
async def test_ending_sets_the_property_offline_without_an_agent(operations_client, agent, state):
    assignment = await create_assignment(agent, state=state)

    await change_state(operations_client, assignment, "ended")

    property_ = await reload_row(assignment.property)
    assert (property_.status, property_.assigned_agent_id) == ("offline", None)


@pytest.mark.parametrize(
    ("state", "new_state"),
    [
        ("reserved", "leased"),
        ("marketing", "reserved"),
        ("leased", "reserved"),
        ("leased", "marketing"),
        ("ended", "reserved"),
        ("ended", "marketing"),
        ("ended", "leased"),
    ],
)
async def test_disallowed_transition_returns_409(operations_client, agent, state, new_state):
    assignment = await create_assignment(agent, state=state)

    response = await change_state(operations_client, assignment, new_state)

    assert response.status_code == 409
    assert response.json()["code"] == "invalid_transition"


async def test_repeated_ending_leaves_a_relisted_property_available(operations_client, agent):
    assignment = await create_assignment(agent, state="ended", status="available")

    response = await change_state(operations_client, assignment, "ended")

    assert response.status_code == 200
    assert (await reload_row(assignment.property)).status == "available"


@pytest.mark.parametrize(("state", "new_state"), ALLOWED_TRANSITIONS)
async def test_transition_notifies_the_agent(operations_client, agent, state, new_state):
    assignment = await create_assignment(agent, state=state)

    await change_state(operations_client, assignment, new_state)

    [notification] = await select_rows(Notification, Notification.agent_id == agent.id)
    assert (notification.kind, notification.property_id) == (
        f"assignment_{new_state}",
        assignment.property_id,
    )


async def test_transition_is_published_to_the_agent(operations_client, agent, assignment):
    async with record_events() as events:
        await change_state(operations_client, assignment, "ended")

    assert Event(type="assignment_changed", id=assignment.id, agent_id=agent.id) in events
    assert Event(type="property_changed", id=assignment.property_id, agent_id=agent.id) in events


@pytest.mark.parametrize(
    ("state", "new_state", "expected_status"),
    [
        ("reserved", "marketing", "scheduled"),
        ("marketing", "leased", "cancelled"),
        ("reserved", "ended", "cancelled"),
    ],
)
async def test_future_visit_is_cancelled_when_the_property_stops_being_visitable(
    operations_client, agent, state, new_state, expected_status
):
    assignment = await create_assignment(agent, state=state)
    visit = await create_visit(assignment)

    await change_state(operations_client, assignment, new_state)

    assert (await reload_row(visit)).status == expected_status


async def test_cancellation_notification_names_the_prospects_to_call(operations_client, assignment):
    await create_visit(assignment, prospect_name="Leo Salmi", start=get_time_from_now(days=2))
    await create_visit(assignment, prospect_name="Elsa Niemi", start=get_time_from_now(days=1))
    await create_visit(assignment, prospect_name="Noora Heikkilä", start=get_time_from_now(days=-1))

    await change_state(operations_client, assignment, "ended")

    [notification] = await select_rows(Notification, Notification.kind == "visits_cancelled")
    assert notification.prospect_names == ["Elsa Niemi", "Leo Salmi"]


@pytest.mark.parametrize("new_state", ["leased", "ended"])
async def test_lock_refuses_the_code_after_a_lease_or_withdrawal(
    operations_client, agent_client, agent, lock_service, new_state
):
    assignment = await create_assignment(agent, state="marketing")
    code = await issue_code(agent_client, await create_visit(assignment, start=get_time_from_now(minutes=10)))

    await change_state(operations_client, assignment, new_state)

    assert not await lock_service.accepts_code(code["code"])


async def test_end_unleased_assignments_keeps_leases(agent):
    assignments = [
        await create_assignment(agent, state=state) for state in ("reserved", "marketing", "leased")
    ]

    async with open_db_session() as db_session:
        await end_unleased_assignments(db_session, agent.id)

    assert [(await reload_row(assignment)).state for assignment in assignments] == [
        "ended",
        "ended",
        "leased",
    ]


@pytest.mark.parametrize(
    ("parameter", "attribute"), [("state", "state"), ("agentId", "agent_id"), ("propertyId", "property_id")]
)
async def test_operations_list_is_filtered(operations_client, assignment, parameter, attribute):
    await create_assignment(await create_agent(), state="marketing")

    response = await operations_client.get(
        "/operations/assignments", params={parameter: str(getattr(assignment, attribute))}
    )

    assert [item["id"] for item in response.json()["items"]] == [str(assignment.id)]
