from datetime import date, timedelta
from decimal import Decimal
from itertools import pairwise

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from doorfolio.payouts.schedule import (
    calculate_amount,
    format_period,
    list_due_dates,
    list_recent_periods,
)

RANDOM_SEED = 2027

lease_starts = st.dates(date(2000, 1, 1), date(2090, 12, 31))
lease_durations = st.integers(1, 3650).map(timedelta)


@pytest.mark.parametrize(
    ("base_rent", "rate", "expected_amount"),
    [
        ("642.50", "0.05", "32.13"),
        ("1024.09", "0.50", "512.05"),
        ("900", "0.05", "45.00"),
        ("0.09", "0.05", "0.00"),
    ],
)
def test_calculate_amount_rounds_half_up_to_two_decimals(base_rent, rate, expected_amount):
    assert str(calculate_amount(Decimal(base_rent), Decimal(rate))) == expected_amount


@seed(RANDOM_SEED)
@given(rent_cents=st.integers(1, 10**10), rate_basis_points=st.integers(0, 10_000))
def test_calculate_amount_matches_integer_arithmetic(rent_cents, rate_basis_points):
    expected_cents = (rent_cents * rate_basis_points + 5_000) // 10_000

    amount = calculate_amount(Decimal(rent_cents) / 100, Decimal(rate_basis_points) / 10_000)

    assert amount * 100 == expected_cents


@pytest.mark.parametrize(
    ("lease_start", "lease_end", "expected_count"),
    [
        (date(2027, 1, 31), date(2028, 1, 30), 12),
        (date(2027, 3, 15), date(2028, 3, 14), 12),
        (date(2027, 3, 15), date(2028, 3, 15), 12),
        (date(2027, 3, 15), date(2028, 3, 16), 13),
        (date(2027, 3, 15), date(2027, 6, 10), 3),
        (date(2027, 3, 15), date(2027, 3, 15), 0),
    ],
)
def test_list_due_dates_counts_months_that_start_before_lease_end(lease_start, lease_end, expected_count):
    assert len(list_due_dates(lease_start, lease_end)) == expected_count


@pytest.mark.parametrize(("year", "expected_february_day"), [(2027, 28), (2028, 29)])
def test_list_due_dates_clamps_short_months_without_drift(year, expected_february_day):
    due_dates = list_due_dates(date(year, 1, 31), date(year, 6, 1))

    assert [due_date.day for due_date in due_dates] == [31, expected_february_day, 31, 30, 31]


@seed(RANDOM_SEED)
@given(lease_starts, lease_durations)
def test_due_dates_lie_within_the_lease(lease_start, lease_duration):
    lease_end = lease_start + lease_duration

    due_dates = list_due_dates(lease_start, lease_end)

    assert due_dates[0] == lease_start
    assert timedelta(0) < lease_end - due_dates[-1] <= timedelta(days=31)


@seed(RANDOM_SEED)
@given(lease_starts, lease_durations)
def test_due_dates_fall_in_consecutive_months(lease_start, lease_duration):
    due_dates = list_due_dates(lease_start, lease_start + lease_duration)

    month_indexes = [due_date.year * 12 + due_date.month for due_date in due_dates]
    assert all(later - earlier == 1 for earlier, later in pairwise(month_indexes))


@seed(RANDOM_SEED)
@given(lease_starts)
def test_one_year_lease_has_twelve_periods(lease_start):
    due_dates = list_due_dates(lease_start, lease_start + timedelta(days=365))

    assert len({format_period(due_date) for due_date in due_dates}) == 12


@seed(RANDOM_SEED)
@given(lease_starts, lease_durations, lease_durations)
def test_early_end_removes_only_the_due_dates_from_that_day_on(
    lease_start, elapsed_duration, remaining_duration
):
    early_end = lease_start + elapsed_duration
    planned_due_dates = list_due_dates(lease_start, early_end + remaining_duration)

    due_dates = list_due_dates(lease_start, early_end)

    assert due_dates == [due_date for due_date in planned_due_dates if due_date < early_end]


def test_list_recent_periods_crosses_the_year_boundary():
    assert list_recent_periods(date(2027, 1, 31), 3) == ["2026-11", "2026-12", "2027-01"]
