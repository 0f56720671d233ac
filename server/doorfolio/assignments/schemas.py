from datetime import date, datetime
from uuid import UUID

from doorfolio.fields import CalendarDate, JsonDecimal, Omittable, PositiveAmount
from doorfolio.models.assignment import Assignment, AssignmentState
from doorfolio.pagination import PageQuery, PageResponse
from doorfolio.payouts.schedule import calculate_amount
from doorfolio.properties.schemas import PropertyResponse
from doorfolio.schemas import RequestModel, ResponseModel


class AssignmentCreate(RequestModel):
    property_id: UUID


class AssignmentUpdate(RequestModel):
    state: AssignmentState
    lease_start: Omittable[CalendarDate] = None
    lease_end: CalendarDate | None = None
    monthly_rent: Omittable[PositiveAmount] = None
    lease_signed_date: CalendarDate | None = None


class OperationsAssignmentQuery(PageQuery):
    state: Omittable[AssignmentState] = None
    agent_id: Omittable[UUID] = None
    property_id: Omittable[UUID] = None


class AssignmentResponse(ResponseModel):
    """The lease fields are null until a lease is confirmed. `currency` is that of the monthly amounts."""

    id: UUID
    property_id: UUID
    agent_id: UUID
    state: AssignmentState
    reserved_at: datetime
    ended_at: datetime | None
    lease_signed_date: date | None
    lease_start: date | None
    lease_end: date | None
    monthly_rent: JsonDecimal | None
    monthly_commission: JsonDecimal | None
    currency: str
    property: PropertyResponse


class AssignmentList(PageResponse[AssignmentResponse]):
    pass


def build_assignment_response(assignment: Assignment) -> AssignmentResponse:
    lease = assignment.lease
    return AssignmentResponse(
        id=assignment.id,
        property_id=assignment.property_id,
        agent_id=assignment.agent_id,
        state=assignment.state,
        reserved_at=assignment.reserved_at,
        ended_at=assignment.ended_at,
        lease_signed_date=lease.signed_date if lease else None,
        lease_start=lease.start_date if lease else None,
        lease_end=lease.end_date if lease else None,
        monthly_rent=lease.monthly_rent if lease else None,
        monthly_commission=calculate_amount(lease.monthly_rent, lease.monthly_rate) if lease else None,
        currency=lease.currency if lease else assignment.property.currency,
        property=PropertyResponse.model_validate(assignment.property),
    )


def build_agent_assignment_response(assignment: Assignment) -> AssignmentResponse:
    """Build the response for the assignment's own agent, as opposed to operations."""
    response = build_assignment_response(assignment)
    response.property.redact_other_agent(assignment.agent_id)
    return response
