"""The only source of the current time. Queries take it as a parameter and never call SQL now()."""

from datetime import UTC, date, datetime

from doorfolio.config import get_settings


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date() -> date:
    """Return today's date in the platform's TIME_ZONE."""
    return get_current_time().astimezone(get_settings().time_zone).date()
