"""Payout arithmetic and the calendar of a lease. Pure functions, with no database or clock."""

from calendar import monthrange
from datetime import date
from decimal import ROUND_HALF_UP, Decimal

CENT = Decimal("0.01")
MONTHS_PER_YEAR = 12


def calculate_amount(base_rent: Decimal, rate: Decimal) -> Decimal:
    return (base_rent * rate).quantize(CENT, ROUND_HALF_UP)


def format_period(day: date) -> str:
    return f"{day:%Y-%m}"


def add_months(day: date, month_count: int) -> date:
    """Return day plus month_count months, clamped to the last day of the resulting month."""
    year_offset, month_index = divmod(day.month - 1 + month_count, MONTHS_PER_YEAR)
    year, month = day.year + year_offset, month_index + 1
    _, day_count = monthrange(year, month)
    return date(year, month, min(day.day, day_count))


def list_due_dates(lease_start: date, lease_end: date) -> list[date]:
    """Return the first day of each lease month that starts before lease_end."""
    due_dates: list[date] = []
    due_date = lease_start
    while due_date < lease_end:
        due_dates.append(due_date)
        # Offsets count from lease_start, so that a clamped February does not shift later months.
        due_date = add_months(lease_start, len(due_dates))
    return due_dates


def list_recent_periods(today: date, period_count: int) -> list[str]:
    """Return period_count periods in ascending order, ending with the period of today."""
    return [format_period(add_months(today, -offset)) for offset in reversed(range(period_count))]
