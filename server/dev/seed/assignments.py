from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.local_time import build_timestamp, get_date_from_today
from doorfolio.assignments.rules import build_lease
from doorfolio.assignments.schemas import AssignmentUpdate
from doorfolio.clock import get_current_date
from doorfolio.models.agent import Agent
from doorfolio.models.assignment import Assignment, AssignmentState, Lease
from doorfolio.models.property import Property, PropertyStatus
from doorfolio.payouts.generation import create_initial_lines
from doorfolio.payouts.schedule import add_months

TIME_TO_RESERVE = timedelta(days=2)
TIME_TO_LEASE = timedelta(days=19)


@dataclass(frozen=True)
class ReservationPlan:
    address_line: str
    state: AssignmentState
    reserved_days_ago: int


@dataclass(frozen=True)
class LeasePlan:
    """A lease that starts on `start_day` of the month after its signing."""

    address_line: str
    signed_months_ago: int
    signed_day: int
    start_day: int
    month_count: int


RESERVATION_PLANS = [
    ReservationPlan("Yrjönkatu 22 A 3", AssignmentState.RESERVED, reserved_days_ago=1),
    ReservationPlan("Kasarmikatu 27 B 11", AssignmentState.MARKETING, reserved_days_ago=4),
    ReservationPlan("Bulevardi 3 C 21", AssignmentState.MARKETING, reserved_days_ago=11),
    ReservationPlan("Korkeavuorenkatu 41 A 14", AssignmentState.MARKETING, reserved_days_ago=13),
    ReservationPlan("Lönnrotinkatu 5 B 7", AssignmentState.MARKETING, reserved_days_ago=16),
]

LEASE_PLANS = [
    LeasePlan("Erottajankatu 19 A 7", signed_months_ago=0, signed_day=5, start_day=1, month_count=24),
    LeasePlan("Kaisaniemenkatu 4 A 23", signed_months_ago=1, signed_day=17, start_day=15, month_count=12),
    LeasePlan("Rikhardinkatu 4 B 9", signed_months_ago=3, signed_day=9, start_day=1, month_count=24),
    LeasePlan("Mikonkatu 22 B 31", signed_months_ago=4, signed_day=22, start_day=25, month_count=12),
    LeasePlan("Kalevankatu 2 A 16", signed_months_ago=6, signed_day=12, start_day=1, month_count=24),
    LeasePlan("Pitkänsillanranta 7 C 48", signed_months_ago=7, signed_day=26, start_day=15, month_count=12),
    LeasePlan("Vuorikatu 14 A 10", signed_months_ago=9, signed_day=14, start_day=1, month_count=12),
    LeasePlan("Vilhonkatu 4 C 52", signed_months_ago=11, signed_day=19, start_day=1, month_count=6),
    LeasePlan("Yrjönkatu 9 B 13", signed_months_ago=14, signed_day=24, start_day=1, month_count=12),
]


async def seed_assignments(
    db_session: AsyncSession, partner: Agent, properties_by_address: dict[str, Property]
) -> list[Assignment]:
    """Create the partner's assignments, with the payout lines that their leases have earned."""
    assignments = []
    for reservation in RESERVATION_PLANS:
        property_ = properties_by_address[reservation.address_line]
        reserved_date = get_date_from_today(-reservation.reserved_days_ago)
        assignments.append(assign_property(partner, property_, reservation.state, reserved_date))
    for lease_plan in LEASE_PLANS:
        assignments.append(
            lease_property(partner, properties_by_address[lease_plan.address_line], lease_plan)
        )

    db_session.add_all(assignments)
    for assignment in assignments:
        if assignment.lease is not None:
            await create_initial_lines(db_session, assignment.lease)
    return assignments


def assign_property(
    partner: Agent, property_: Property, state: AssignmentState, reserved_date: date
) -> Assignment:
    property_.status = PropertyStatus(state)
    property_.assigned_agent_id = partner.id
    property_.created_at = property_.published_at = build_timestamp(reserved_date - TIME_TO_RESERVE)
    return Assignment(
        agent_id=partner.id,
        property=property_,
        state=state,
        reserved_at=build_timestamp(reserved_date),
        lease=None,
    )


def lease_property(partner: Agent, property_: Property, plan: LeasePlan) -> Assignment:
    lease = build_planned_lease(plan, property_)
    assignment = assign_property(
        partner, property_, AssignmentState.LEASED, lease.signed_date - TIME_TO_LEASE
    )
    assignment.lease = lease
    if lease.end_date < get_current_date():
        assignment.state = AssignmentState.ENDED
        assignment.ended_at = build_timestamp(lease.end_date)
        property_.status = PropertyStatus.OFFLINE
        property_.assigned_agent_id = None
    return assignment


def build_planned_lease(plan: LeasePlan, property_: Property) -> Lease:
    today = get_current_date()
    signed_date = min(add_months(today.replace(day=plan.signed_day), -plan.signed_months_ago), today)
    start_date = add_months(signed_date.replace(day=plan.start_day), 1)
    confirmation = AssignmentUpdate(
        state=AssignmentState.LEASED,
        lease_signed_date=signed_date,
        lease_start=start_date,
        lease_end=add_months(start_date, plan.month_count) - timedelta(days=1),
        monthly_rent=property_.rent,
    )
    return build_lease(confirmation, property_.currency)
