from datetime import UTC, date, datetime, time, timedelta

from doorfolio.clock import get_current_date
from doorfolio.config import get_settings

OFFICE_HOURS_TIME = time(10, 20)


def get_date_from_today(day_offset: int) -> date:
    return get_current_date() + timedelta(days=day_offset)


def build_timestamp(day: date, local_time: time = OFFICE_HOURS_TIME) -> datetime:
    """Return the instant at which clocks in TIME_ZONE show `local_time` on `day`."""
    return datetime.combine(day, local_time, get_settings().time_zone).astimezone(UTC)
