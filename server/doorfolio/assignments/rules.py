"""Checks of an assignment update that need no database."""

from datetime import date

from pydantic.alias_generators import to_camel

from doorfolio.assignments.schemas import AssignmentUpdate, build_assignment_response
from doorfolio.clock import get_current_date
from doorfolio.config import get_settings
from doorfolio.errors import InvalidTransitionError, ValidationFailedError
from doorfolio.models.assignment import Assignment, AssignmentState, Lease

# Each allowed transition, with the fields that it accepts besides `state`.
TRANSITION_FIELDS: dict[tuple[AssignmentState, AssignmentState], set[str]] = {
    (AssignmentState.RESERVED, AssignmentState.MARKETING): set(),
    (AssignmentState.RESERVED, AssignmentState.ENDED): set(),
    (AssignmentState.MARKETING, AssignmentState.LEASED): {
        "lease_start",
        "lease_end",
        "monthly_rent",
        "lease_signed_date",
    },
    (AssignmentState.MARKETING, AssignmentState.ENDED): set(),
    (AssignmentState.LEASED, AssignmentState.ENDED): {"lease_end"},
}
REQUIRED_LEASE_FIELDS = ("lease_start", "lease_end", "monthly_rent")


def is_already_applied(assignment: Assignment, body: AssignmentUpdate) -> bool:
    requested_values = body.model_dump(exclude_none=True)
    return requested_values == build_assignment_response(assignment).model_dump(include=set(requested_values))


def validate_transition(assignment: Assignment, body: AssignmentUpdate) -> None:
    transition = f"from state={assignment.state} to state={body.state}"
    accepted_fields = TRANSITION_FIELDS.get((assignment.state, body.state))
    if accepted_fields is None:
        raise InvalidTransitionError(f"assignment cannot change {transition}")

    extra_fields = body.model_dump(exclude_none=True, exclude={"state"}).keys() - accepted_fields
    if extra_fields:
        raise ValidationFailedError(
            {to_camel(name): f"is not accepted in a change {transition}" for name in sorted(extra_fields)}
        )


def build_lease(body: AssignmentUpdate, currency: str) -> Lease:
    if body.lease_start is None or body.lease_end is None or body.monthly_rent is None:
        missing_fields = [name for name in REQUIRED_LEASE_FIELDS if getattr(body, name) is None]
        raise ValidationFailedError(
            {to_camel(name): "is required for state=leased" for name in missing_fields}
        )
    if body.lease_end <= body.lease_start:
        raise ValidationFailedError({"leaseEnd": f"must be after leaseStart={body.lease_start}"})

    today = get_current_date()
    signed_date = body.lease_signed_date or today
    if signed_date > today:
        raise ValidationFailedError({"leaseSignedDate": f"must not be after today={today}"})

    settings = get_settings()
    return Lease(
        signed_date=signed_date,
        start_date=body.lease_start,
        end_date=body.lease_end,
        monthly_rent=body.monthly_rent,
        currency=currency,
        signing_rate=settings.signing_rate,
        monthly_rate=settings.monthly_rate,
        next_due_date=body.lease_start,
    )


def resolve_lease_end(lease: Lease, requested_end_date: date | None) -> date:
    """Return the actual end of `lease`: the requested date, or else today clamped to the planned dates."""
    if requested_end_date is None:
        return max(lease.start_date, min(get_current_date(), lease.end_date))
    if requested_end_date < lease.start_date:
        raise ValidationFailedError({"leaseEnd": f"must not be before leaseStart={lease.start_date}"})
    return requested_end_date
