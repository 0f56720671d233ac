import asyncio
from datetime import timedelta

import pytest

from doorfolio.models.notification import Notification
from doorfolio.notifications.reminders import synchronize_visit_reminders
from tests.factories.accounts import create_agent
from tests.factories.properties import create_assignment
from tests.factories.rows import select_rows
from tests.factories.visits import create_visit, get_time_from_now


@pytest.fixture
async def due_visit(assignment):
    """A visit inside the default lead time of 30 minutes."""
    return await create_visit(assignment, start=get_time_from_now(minutes=20))


@pytest.fixture
async def reminded_visit(due_visit):
    await synchronize_visit_reminders()
    assert len(await select_rows(Notification)) == 1
    return due_visit


async def test_reminder_describes_the_visit(agent_client, assignment, due_visit):
    await synchronize_visit_reminders()

    [reminder] = (await agent_client.get("/notifications")).json()["items"]
    assert reminder["kind"] == "visit_reminder"
    assert reminder["visitId"] == str(due_visit.id)
    assert reminder["addressLine"] == assignment.property.address_line
    assert reminder["prospectNames"] == [due_visit.prospect_name]


async def test_reminder_has_no_phone_number(agent_client, reminded_visit):
    response = await agent_client.get("/notifications")

    assert reminded_visit.prospect_phone.removeprefix("+") not in response.text


@pytest.mark.parametrize(
    ("lead_minutes", "minutes_until_start", "expected_count"),
    [(15, 16, 0), (15, 15, 1), (60, 16, 1), (1440, 1440, 1), (1440, 1441, 0), (30, 0, 0)],
)
async def test_reminder_is_due_from_the_lead_time_until_the_start(
    time_machine, lead_minutes, minutes_until_start, expected_count
):
    visit = await create_visit(
        await create_assignment(await create_agent(reminder_lead_minutes=lead_minutes))
    )
    time_machine.move_to(visit.start - timedelta(minutes=minutes_until_start), tick=False)

    await synchronize_visit_reminders()

    assert len(await select_rows(Notification)) == expected_count


@pytest.mark.parametrize("agent_values", [{"notify_visit_reminders": False}, {"status": "suspended"}])
async def test_no_reminder_for_an_agent_who_disabled_them_or_is_not_active(agent_values):
    assignment = await create_assignment(await create_agent(**agent_values))
    await create_visit(assignment, start=get_time_from_now(minutes=20))

    await synchronize_visit_reminders()

    assert await select_rows(Notification) == []


async def test_concurrent_runs_create_one_reminder(due_visit):
    await asyncio.gather(*(synchronize_visit_reminders() for _ in range(5)))

    assert len(await select_rows(Notification)) == 1


async def test_later_run_keeps_the_same_reminder(reminded_visit):
    [reminder] = await select_rows(Notification)

    await synchronize_visit_reminders()

    assert [row.id for row in await select_rows(Notification)] == [reminder.id]


async def test_moved_visit_gets_one_reminder_for_its_new_start(agent_client, reminded_visit):
    new_start = reminded_visit.start + timedelta(minutes=5)
    await agent_client.patch(f"/visits/{reminded_visit.id}", json={"start": new_start.isoformat()})

    await synchronize_visit_reminders()

    assert [row.start for row in await select_rows(Notification)] == [new_start]


async def test_reminder_follows_a_changed_property(agent, agent_client, reminded_visit):
    other_assignment = await create_assignment(agent, address_line="Bulevardi 3 C 21")
    body = {"propertyId": str(other_assignment.property_id)}
    await agent_client.patch(f"/visits/{reminded_visit.id}", json=body)

    await synchronize_visit_reminders()

    assert [row.address_line for row in await select_rows(Notification)] == ["Bulevardi 3 C 21"]


async def test_cancelled_visit_loses_its_reminder(agent_client, reminded_visit):
    await agent_client.patch(f"/visits/{reminded_visit.id}", json={"status": "cancelled"})

    await synchronize_visit_reminders()

    assert await select_rows(Notification) == []


async def test_deleted_visit_loses_its_reminder(agent_client, reminded_visit):
    await agent_client.delete(f"/visits/{reminded_visit.id}")

    await synchronize_visit_reminders()

    assert await select_rows(Notification) == []
