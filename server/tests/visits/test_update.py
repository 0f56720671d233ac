from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories.properties import create_assignment
from tests.factories.rows import reload_row
from tests.factories.visits import build_visit_payload, create_visit, get_time_from_now
from tests.support.visits import patch_visit


async def test_update_changes_only_the_given_fields(agent_client, assignment):
    visit = await create_visit(assignment, notes="Has a dog")

    response = await patch_visit(agent_client, visit, prospectName="Sara Niemi")

    assert response.json().items() >= {"prospectName": "Sara Niemi", "notes": "Has a dog"}.items()


async def test_update_increments_the_version(agent_client, visit):
    response = await patch_visit(agent_client, visit, notes="Has a dog", expectedVersion=1)

    assert response.json()["version"] == 2


async def test_update_of_an_outdated_version_returns_409(agent_client, assignment):
    visit = await create_visit(assignment, version=2)

    response = await patch_visit(agent_client, visit, notes="Has a dog", expectedVersion=1)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


@pytest.mark.parametrize("notes", [None, "", "  "])
async def test_empty_notes_are_stored_as_null(agent_client, assignment, notes):
    visit = await create_visit(assignment, notes="Has a dog")

    response = await patch_visit(agent_client, visit, notes=notes)

    assert response.json()["notes"] is None


async def test_moved_visit_can_overlap_its_own_previous_time(agent_client, visit):
    await patch_visit(agent_client, visit, start=visit.start + timedelta(minutes=10))

    assert (await reload_row(visit)).end == visit.end + timedelta(minutes=10)


async def test_start_cannot_move_into_the_past(agent_client, visit):
    response = await patch_visit(agent_client, visit, start=get_time_from_now(minutes=-1))

    assert (response.status_code, response.json()["code"]) == (422, "start_in_past")


async def test_running_visit_can_be_extended_with_its_start_resent(agent_client, assignment):
    visit = await create_visit(assignment, start=get_time_from_now(minutes=-20))

    response = await patch_visit(agent_client, visit, start=visit.start, durationMin=45)

    assert response.json()["durationMin"] == 45


async def test_extension_into_the_next_visit_returns_409(agent_client, assignment, visit):
    next_visit = await create_visit(assignment, start=visit.end)

    response = await patch_visit(agent_client, visit, durationMin=45)

    assert (response.status_code, response.json()["conflictingVisitId"]) == (409, str(next_visit.id))
    assert (await reload_row(visit)).duration_min == 30


async def test_visit_cannot_move_to_a_leased_property(agent_client, agent, visit):
    leased_assignment = await create_assignment(agent, state="leased")

    response = await patch_visit(agent_client, visit, propertyId=leased_assignment.property_id)

    assert (response.status_code, response.json()["code"]) == (409, "property_not_visitable")


async def test_past_visit_of_a_leased_property_cannot_be_rescheduled(agent_client, agent):
    visit = await create_visit(
        await create_assignment(agent, state="leased"), start=get_time_from_now(days=-1)
    )

    response = await patch_visit(agent_client, visit, start=get_time_from_now(minutes=10))

    assert (response.status_code, response.json()["code"]) == (409, "property_not_visitable")


async def test_past_visit_of_a_leased_property_can_be_marked_done(agent_client, agent):
    visit = await create_visit(
        await create_assignment(agent, state="leased"), start=get_time_from_now(days=-1)
    )

    response = await patch_visit(agent_client, visit, status="done", outcome="application")

    assert response.json()["status"] == "done"


STATUS_CHANGES_WITH_LEAD_TIME = [
    ({"status": "done", "outcome": "interested"}, timedelta(minutes=15)),
    ({"status": "no_show"}, timedelta(0)),
]


@pytest.mark.parametrize(("change", "lead_time"), STATUS_CHANGES_WITH_LEAD_TIME)
async def test_status_is_allowed_from_its_lead_time(agent_client, visit, time_machine, change, lead_time):
    time_machine.move_to(visit.start - lead_time, tick=False)

    response = await patch_visit(agent_client, visit, **change)

    assert response.json().items() >= change.items()


@pytest.mark.parametrize(("change", "lead_time"), STATUS_CHANGES_WITH_LEAD_TIME)
async def test_status_is_refused_before_its_lead_time(agent_client, visit, time_machine, change, lead_time):
    time_machine.move_to(visit.start - lead_time - timedelta(seconds=1), tick=False)

    response = await patch_visit(agent_client, visit, **change)

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


@pytest.mark.parametrize("offset_days", [-30, 30])
async def test_visit_can_be_cancelled_at_any_time(agent_client, assignment, offset_days):
    visit = await create_visit(assignment, start=get_time_from_now(days=offset_days))

    response = await patch_visit(agent_client, visit, status="cancelled")

    assert response.json()["status"] == "cancelled"


@pytest.mark.parametrize(
    "change", [{"status": "done"}, {"outcome": "interested"}, {"status": "no_show", "outcome": "interested"}]
)
async def test_outcome_is_given_exactly_with_status_done(agent_client, assignment, change):
    visit = await create_visit(assignment, start=get_time_from_now(minutes=-10))

    response = await patch_visit(agent_client, visit, **change)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["outcome"])


@pytest.mark.parametrize(
    ("status", "new_status"), [("done", "cancelled"), ("cancelled", "scheduled"), ("no_show", "scheduled")]
)
async def test_status_other_than_scheduled_is_final(agent_client, assignment, status, new_status):
    visit = await create_visit(assignment, status=status)

    response = await patch_visit(agent_client, visit, status=new_status)

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


@pytest.mark.parametrize("status", ["done", "cancelled", "no_show"])
async def test_duration_cannot_change_in_a_final_status(agent_client, assignment, status):
    visit = await create_visit(assignment, status=status)

    response = await patch_visit(agent_client, visit, durationMin=45)

    assert (response.status_code, response.json()["code"]) == (409, "visit_not_scheduled")


@pytest.mark.parametrize(
    ("status", "change"), [("cancelled", {"notes": "Will call back"}), ("done", {"outcome": "application"})]
)
async def test_notes_and_outcome_can_change_in_a_final_status(agent_client, assignment, status, change):
    visit = await create_visit(assignment, status=status)

    response = await patch_visit(agent_client, visit, **change)

    assert response.json().items() >= change.items()


async def test_update_accepts_the_body_of_a_create_request(agent_client, assignment):
    visit = await create_visit(assignment)
    payload = build_visit_payload(assignment, id=visit.id, notes="Has a dog")

    response = await patch_visit(agent_client, visit, **payload)

    assert response.json()["notes"] == "Has a dog"


async def test_update_cannot_change_the_id(agent_client, assignment):
    visit = await create_visit(assignment)

    response = await patch_visit(agent_client, visit, id=uuid4())

    assert list(response.json()["fieldErrors"]) == ["id"]
