from datetime import date

import pytest
from sqlalchemy.exc import IntegrityError

from doorfolio.models.assignment import Assignment
from tests.factories.properties import (
    create_assignment,
    create_leased_assignment,
    create_payout_line,
    create_property,
)
from tests.factories.rows import insert_row


async def test_property_cannot_have_two_active_assignments(agent):
    assignment = await create_assignment(agent)

    with pytest.raises(IntegrityError, match="uq_assignments_active_property_id"):
        await insert_row(Assignment(agent_id=agent.id, property_id=assignment.property_id, state="reserved"))


async def test_available_property_cannot_have_an_agent(agent):
    with pytest.raises(IntegrityError, match="ck_properties_status_matches_agent"):
        await create_property(assigned_agent_id=agent.id)


async def test_lease_cannot_have_two_monthly_lines_in_one_period(agent):
    assignment = await create_leased_assignment(agent)
    await create_payout_line(assignment)

    with pytest.raises(IntegrityError, match="uq_payout_lines_assignment_id_kind_period"):
        await create_payout_line(assignment)


async def test_lease_cannot_have_two_signing_lines(agent):
    assignment = await create_leased_assignment(agent)
    await create_payout_line(assignment, kind="signing", due_date=date(2027, 2, 1))

    with pytest.raises(IntegrityError, match="uq_payout_lines_signing_assignment_id"):
        await create_payout_line(assignment, kind="signing", due_date=date(2027, 3, 1))
