import json
from collections import Counter
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from dev.seed.paths import LOGINS_PATH
from dev.seed.sample_data import seed_if_empty
from doorfolio.clock import get_current_date, get_current_time
from doorfolio.database import open_db_session
from doorfolio.fields import normalize_phone
from doorfolio.media.images import ImageSize
from doorfolio.media.storage import build_photo_path
from doorfolio.models.agent import Agent, AgentStatus, AgentStatusChange
from doorfolio.models.assignment import Assignment
from doorfolio.models.notification import Notification
from doorfolio.models.payout import PayoutLine
from doorfolio.models.property import Property
from doorfolio.models.visit import Visit
from doorfolio.payouts.generation import generate_due_payout_lines
from doorfolio.payouts.schedule import list_recent_periods
from tests.factories.accounts import build_auth_headers, create_account
from tests.factories.rows import select_rows

HELSINKI = ZoneInfo("Europe/Helsinki")
LOGINS_BY_EMAIL = {login["email"]: login for login in json.loads(LOGINS_PATH.read_bytes())}
BOUNDARY_TIMES = {
    "new_year_after_midnight": datetime(2028, 1, 1, 0, 2, tzinfo=HELSINKI),
    "clock_change_sunday_evening": datetime(2027, 10, 31, 23, 58, tzinfo=HELSINKI),
    "monday_during_a_listed_visit": datetime(2027, 3, 1, 14, 10, tzinfo=ZoneInfo("America/Los_Angeles")),
}

at_boundary_times = pytest.mark.parametrize("seed_time", BOUNDARY_TIMES.values(), ids=list(BOUNDARY_TIMES))


@pytest.fixture
def seed_time():
    return datetime.now(HELSINKI)


@pytest.fixture
async def sample_data(seed_time, time_machine, override_settings):
    time_machine.move_to(seed_time.timestamp())
    override_settings(time_zone=seed_time.tzinfo)
    async with open_db_session() as db_session:
        await seed_if_empty(db_session)


async def sign_in(client, email):
    credentials = {"email": email, "password": LOGINS_BY_EMAIL[email]["password"]}
    response = await client.post("/auth/session", json=credentials)
    client.headers.update(build_auth_headers(response.json()["token"]))


async def select_upcoming_visits():
    visits = await select_rows(Visit, Visit.status == "scheduled", Visit.end > get_current_time())
    return sorted(visits, key=lambda visit: visit.start)


async def test_database_with_an_account_is_not_seeded():
    await create_account()

    async with open_db_session() as db_session:
        await seed_if_empty(db_session)

    assert await select_rows(Property) == []


async def test_logins_cover_every_agent_status(sample_data, client):
    statuses = set()

    for email in LOGINS_BY_EMAIL:
        await sign_in(client, email)
        statuses.add((await client.get("/agents/me")).json()["status"])

    assert statuses == set(AgentStatus)


async def test_trainee_has_completed_two_of_four_modules(sample_data, client):
    await sign_in(client, "training@doorfolio.example")

    modules = (await client.get("/training-modules")).json()["items"]

    assert [module["completedAt"] is not None for module in modules] == [True, True, False, False]


async def test_every_photo_belongs_to_one_property_and_has_a_file(sample_data):
    photo_ids = [photo_id for row in await select_rows(Property) for photo_id in row.photo_ids]

    assert len(set(photo_ids)) == len(photo_ids) >= 4 * 40
    assert all(build_photo_path(photo_id, ImageSize.CARD).is_file() for photo_id in photo_ids)


async def test_phone_numbers_pass_validation(sample_data):
    phones = [visit.prospect_phone for visit in await select_rows(Visit)]
    phones += [agent.phone for agent in await select_rows(Agent)]

    assert [normalize_phone(phone) for phone in phones] == phones


@at_boundary_times
async def test_partner_has_properties_in_every_group(sample_data):
    visited_property_ids = {visit.property_id for visit in await select_upcoming_visits()}

    group_sizes = Counter(
        "visiting" if assignment.property_id in visited_property_ids else assignment.state
        for assignment in await select_rows(Assignment)
    )

    assert group_sizes == {"reserved": 1, "marketing": 1, "visiting": 3, "leased": 7, "ended": 2}


@at_boundary_times
async def test_next_visit_is_inside_its_code_window(sample_data, client, lock_service):
    await sign_in(client, "partner@doorfolio.example")
    next_visit = (await select_upcoming_visits())[0]

    response = await client.post(f"/visits/{next_visit.id}/access-codes")

    assert response.status_code == 201


@at_boundary_times
async def test_every_day_of_the_current_week_has_a_visit(sample_data, seed_time):
    monday = seed_time.date() - timedelta(days=seed_time.weekday())

    visit_dates = {visit.start.astimezone(seed_time.tzinfo).date() for visit in await select_rows(Visit)}

    assert visit_dates >= {monday + timedelta(days=offset) for offset in range(7)}


@at_boundary_times
async def test_one_visit_from_yesterday_has_no_outcome(sample_data, seed_time):
    [visit] = await select_rows(Visit, Visit.status == "scheduled", Visit.start <= get_current_time())

    assert visit.start.astimezone(seed_time.tzinfo).date() == seed_time.date() - timedelta(days=1)


@at_boundary_times
async def test_each_of_the_last_12_months_has_payout_lines(sample_data):
    periods = {line.period for line in await select_rows(PayoutLine)}

    assert periods >= set(list_recent_periods(get_current_date(), 12))


@at_boundary_times
async def test_payout_job_finds_no_missing_line(sample_data):
    seeded_line_count = len(await select_rows(PayoutLine))

    await generate_due_payout_lines()

    assert len(await select_rows(PayoutLine)) == seeded_line_count


@at_boundary_times
async def test_history_has_no_future_timestamp(sample_data):
    columns = [
        AgentStatusChange.changed_at,
        Assignment.reserved_at,
        Assignment.ended_at,
        PayoutLine.paid_at,
        Notification.created_at,
        Notification.read_at,
    ]

    for column in columns:
        assert await select_rows(column.class_, column > get_current_time()) == []
