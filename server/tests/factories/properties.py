from datetime import date
from decimal import Decimal

from doorfolio.clock import get_current_time
from doorfolio.models.assignment import Assignment, AssignmentState, Lease
from doorfolio.models.payout import PayoutKind, PayoutLine, PayoutStatus
from doorfolio.models.property import Property, PropertyStatus
from doorfolio.payouts.schedule import add_months, calculate_amount, format_period
from tests.factories.rows import insert_row


async def create_property(**overrides):
    """Create an available property in Helsinki that has a lock."""
    defaults = {
        "title": "Bright city flat",
        "address_line": "Annankatu 12 B 7",
        "district": "Kamppi",
        "city": "Helsinki",
        "lat": 60.1655,
        "lng": 24.9389,
        "rooms": 2,
        "area_sqm": 54,
        "rent": Decimal("1000.00"),
        "deposit": Decimal("2000.00"),
        "currency": "EUR",
        "amenities": ["Balcony"],
        "description": "Tall windows and oak floors.",
        "status": PropertyStatus.AVAILABLE,
        "lock_id": "lk_7",
        "lock_name": "Front door",
    }
    return await insert_row(Property(**defaults | overrides))


def build_lease(**overrides):
    """Build a one-year lease for which the payout job has not created a monthly line yet."""
    start_date = overrides.get("start_date", date(2027, 3, 15))
    defaults = {
        "signed_date": start_date,
        "start_date": start_date,
        "end_date": add_months(start_date, 12),
        "monthly_rent": Decimal("800.00"),
        "currency": "EUR",
        "signing_rate": Decimal("0.50"),
        "monthly_rate": Decimal("0.05"),
        "next_due_date": start_date,
    }
    return Lease(**defaults | overrides)


async def create_assignment(agent, *, state=AssignmentState.RESERVED, lease=None, **property_overrides):
    """Create an assignment and its property, `assignment.property`, whose status mirrors `state`."""
    is_ended = state == AssignmentState.ENDED
    mirrored_values = (
        {"status": PropertyStatus.OFFLINE}
        if is_ended
        else {"status": PropertyStatus(state), "assigned_agent_id": agent.id}
    )
    if state == AssignmentState.LEASED and lease is None:
        lease = build_lease()
    return await insert_row(
        Assignment(
            agent_id=agent.id,
            property=await create_property(**mirrored_values | property_overrides),
            state=AssignmentState(state),
            ended_at=get_current_time() if is_ended else None,
            lease=lease,
        )
    )


async def create_leased_assignment(agent, **lease_overrides):
    return await create_assignment(agent, state=AssignmentState.LEASED, lease=build_lease(**lease_overrides))


async def create_payout_line(
    assignment, *, kind=PayoutKind.MONTHLY, due_date=None, status=PayoutStatus.PENDING
):
    """Create a line of a leased `assignment`, by default for its first month."""
    lease = assignment.lease
    due_date = due_date or lease.start_date
    rate = lease.signing_rate if kind == PayoutKind.SIGNING else lease.monthly_rate
    return await insert_row(
        PayoutLine(
            agent_id=assignment.agent_id,
            assignment_id=assignment.id,
            kind=PayoutKind(kind),
            period=format_period(due_date),
            due_date=due_date,
            base_rent=lease.monthly_rent,
            rate=rate,
            amount=calculate_amount(lease.monthly_rent, rate),
            currency=lease.currency,
            status=PayoutStatus(status),
            paid_at=get_current_time() if status == PayoutStatus.PAID else None,
        )
    )
