from decimal import Decimal

import pytest

from doorfolio.database import open_db_session
from doorfolio.models.notification import Notification, NotificationKind
from doorfolio.notifications.service import create_notification, delete_expired_notifications
from tests.factories.accounts import create_agent
from tests.factories.rows import reload_row, select_rows
from tests.factories.visits import get_time_from_now


async def notify_agent(agent, kind=NotificationKind.ASSIGNMENT_LEASED, **values):
    notification = Notification(agent_id=agent.id, kind=kind, **values)
    async with open_db_session() as db_session:
        await create_notification(db_session, notification)
    return notification


async def get_unread_count(agent_client):
    return (await agent_client.get("/notifications")).json()["unreadCount"]


@pytest.mark.parametrize(
    ("preference", "expected_omitted_kinds"),
    [
        ("notify_visit_reminders", {"visit_reminder"}),
        ("notify_property_updates", {"assignment_marketing", "assignment_leased", "assignment_ended"}),
        ("notify_payouts", {"payout_approved", "payout_paid"}),
    ],
)
async def test_disabled_preference_omits_only_its_kinds(preference, expected_omitted_kinds):
    agent = await create_agent(**{preference: False})

    for kind in NotificationKind:
        await notify_agent(agent, kind)

    stored_kinds = {row.kind for row in await select_rows(Notification)}
    assert set(NotificationKind) - stored_kinds == expected_omitted_kinds


async def test_cancelled_visits_notify_with_every_preference_disabled():
    agent = await create_agent(
        notify_visit_reminders=False, notify_property_updates=False, notify_payouts=False
    )

    await notify_agent(agent, NotificationKind.VISITS_CANCELLED, prospect_names=["Mikko Laine"])

    assert [row.prospect_names for row in await select_rows(Notification)] == [["Mikko Laine"]]


async def test_list_returns_the_amount_as_a_number(agent, agent_client):
    await notify_agent(agent, NotificationKind.PAYOUT_PAID, amount=Decimal("32.13"))

    response = await agent_client.get("/notifications")

    assert response.json()["items"][0]["amount"] == 32.13


async def test_list_is_paginated_newest_first(agent, agent_client):
    newer_notification = await notify_agent(agent)
    older_notification = await notify_agent(agent, created_at=get_time_from_now(days=-1))

    first_page = (await agent_client.get("/notifications", params={"limit": 1})).json()
    second_page = (
        await agent_client.get("/notifications", params={"cursor": first_page["nextCursor"]})
    ).json()

    assert [item["id"] for item in first_page["items"]] == [str(newer_notification.id)]
    assert [item["id"] for item in second_page["items"]] == [str(older_notification.id)]


async def test_unread_count_covers_all_pages(agent, agent_client):
    await notify_agent(agent)
    await notify_agent(agent)

    response = await agent_client.get("/notifications", params={"limit": 1})

    assert response.json()["unreadCount"] == 2


async def test_list_excludes_notifications_of_other_agents(agent_client):
    await notify_agent(await create_agent())

    response = await agent_client.get("/notifications")

    assert response.json() == {"items": [], "nextCursor": None, "unreadCount": 0}


async def test_mark_read_affects_one_notification(agent, agent_client):
    notification = await notify_agent(agent)
    await notify_agent(agent)

    await agent_client.post(f"/notifications/{notification.id}/read")

    assert await get_unread_count(agent_client) == 1


async def test_mark_read_is_idempotent(agent, agent_client):
    notification = await notify_agent(agent, read_at=get_time_from_now(days=-1))

    response = await agent_client.post(f"/notifications/{notification.id}/read")

    assert response.status_code == 204
    assert (await reload_row(notification)).read_at == notification.read_at


async def test_mark_read_returns_404_for_another_agents_notification(agent_client):
    notification = await notify_agent(await create_agent())

    response = await agent_client.post(f"/notifications/{notification.id}/read")

    assert response.status_code == 404


async def test_mark_all_read_affects_only_the_caller(agent, agent_client):
    await notify_agent(agent)
    await notify_agent(agent)
    other_notification = await notify_agent(await create_agent())

    await agent_client.post("/notifications/read")

    assert await get_unread_count(agent_client) == 0
    assert (await reload_row(other_notification)).read_at is None


async def test_job_deletes_notifications_after_90_days(agent):
    await notify_agent(agent, created_at=get_time_from_now(days=-91))
    recent_notification = await notify_agent(agent, created_at=get_time_from_now(days=-89))

    await delete_expired_notifications()

    assert [row.id for row in await select_rows(Notification)] == [recent_notification.id]
