"""The visit rules that need no database."""

from collections.abc import Set
from datetime import datetime, timedelta

from doorfolio.clock import get_current_time
from doorfolio.errors import InvalidTransitionError, ValidationFailedError
from doorfolio.models.visit import Visit, VisitStatus
from doorfolio.visits.errors import StartInPastError, VisitNotScheduledError

MAX_QUEUE_AGE = timedelta(days=7)
FIELDS_EDITABLE_IN_ANY_STATUS = {"notes", "outcome"}
# How long before its start a visit can take each status. `cancelled` has no limit.
MAX_LEAD_TIME_BY_STATUS = {VisitStatus.DONE: timedelta(minutes=15), VisitStatus.NO_SHOW: timedelta(0)}


def compute_effective_time(queued_at: datetime | None) -> datetime:
    """Return the time at which a write is judged: `queued_at`, clamped to the last MAX_QUEUE_AGE."""
    now = get_current_time()
    return now if queued_at is None else max(now - MAX_QUEUE_AGE, min(queued_at, now))


def require_future_start(start: datetime, effective_time: datetime) -> None:
    if start <= effective_time:
        raise StartInPastError(f"start={start.isoformat()} is not after {effective_time.isoformat()}")


def require_editable_fields(visit: Visit, changed_fields: Set[str]) -> None:
    if visit.status is VisitStatus.SCHEDULED:
        return
    if "status" in changed_fields:
        raise InvalidTransitionError(f"status={visit.status} is final")
    if not changed_fields <= FIELDS_EDITABLE_IN_ANY_STATUS:
        raise VisitNotScheduledError(f"visit has status={visit.status}")


def validate_changes(changed_visit: Visit, changed_fields: Set[str], effective_time: datetime) -> None:
    require_outcome_matches_status(changed_visit)
    if "start" in changed_fields:
        require_future_start(changed_visit.start, effective_time)
    if "status" in changed_fields:
        require_status_allowed(changed_visit.status, changed_visit.start, effective_time)


def require_status_allowed(status: VisitStatus, start: datetime, effective_time: datetime) -> None:
    max_lead_time = MAX_LEAD_TIME_BY_STATUS.get(status)
    if max_lead_time is not None and effective_time < start - max_lead_time:
        raise InvalidTransitionError(f"status={status} is allowed from {(start - max_lead_time).isoformat()}")


def require_outcome_matches_status(visit: Visit) -> None:
    if visit.status is VisitStatus.DONE and visit.outcome is None:
        raise ValidationFailedError({"outcome": "is required with status=done"})
    if visit.status is not VisitStatus.DONE and visit.outcome is not None:
        raise ValidationFailedError({"outcome": f"is not allowed with status={visit.status}"})
