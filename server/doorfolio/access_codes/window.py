"""When a visit's code can be requested, and when it opens the lock."""

from datetime import datetime, timedelta

from doorfolio.access_codes.errors import AccessWindowClosedError, AccessWindowNotOpenError
from doorfolio.models.visit import Visit

ACCESS_MARGIN = timedelta(minutes=15)


def compute_valid_from(visit: Visit) -> datetime:
    return visit.start - ACCESS_MARGIN


def compute_valid_to(visit: Visit) -> datetime:
    return visit.end + ACCESS_MARGIN


def require_open_request_window(visit: Visit, now: datetime) -> None:
    available_from = compute_valid_from(visit)
    if now < available_from:
        raise AccessWindowNotOpenError(
            f"a code is available from {available_from.isoformat()}", available_from=available_from
        )
    if now > visit.end:
        raise AccessWindowClosedError(f"visit ended at {visit.end.isoformat()}")
