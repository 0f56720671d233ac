from datetime import timedelta

from fastapi.encoders import jsonable_encoder

from doorfolio.access_codes.window import compute_valid_from, compute_valid_to
from doorfolio.clock import get_current_time
from doorfolio.models.access_code import AccessCode
from doorfolio.models.visit import Visit, VisitOutcome, VisitStatus
from tests.factories.rows import insert_row


def get_time_from_now(**offset):
    """Return the current time, in whole seconds, plus `timedelta(**offset)`."""
    return get_current_time().replace(microsecond=0) + timedelta(**offset)


async def create_visit(assignment, *, status=VisitStatus.SCHEDULED, **overrides):
    """Create a 30-minute visit, by default one day from now."""
    defaults = {
        "agent_id": assignment.agent_id,
        "property_id": assignment.property_id,
        "start": get_time_from_now(days=1),
        "duration_min": 30,
        "prospect_name": "Mikko Laine",
        "prospect_phone": "+358501234567",
        "status": VisitStatus(status),
        "outcome": VisitOutcome.INTERESTED if status == VisitStatus.DONE else None,
    }
    return await insert_row(Visit(**defaults | overrides))


def build_visit_payload(assignment, *, start=None, **overrides):
    """Build a body for POST /visits. The keys of `overrides` are camelCase."""
    return {
        "propertyId": str(assignment.property_id),
        "start": (start or get_time_from_now(days=1)).isoformat(),
        "prospectName": "Mikko Laine",
        "prospectPhone": "+358501234567",
    } | jsonable_encoder(overrides)


async def create_access_code(visit, **overrides):
    """Create the row of an issued code. No lock has the code; POST to the visit's route for a working one."""
    defaults = {
        "visit_id": visit.id,
        "agent_id": visit.agent_id,
        "property_id": visit.property_id,
        "lock_id": "lk_7",
        "valid_from": compute_valid_from(visit),
        "valid_to": compute_valid_to(visit),
        "confirmed_valid_to": compute_valid_to(visit),
        "issued_at": get_current_time(),
    }
    return await insert_row(AccessCode(**defaults | overrides))
