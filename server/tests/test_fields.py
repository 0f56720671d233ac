from datetime import UTC, datetime
from decimal import Decimal

import pytest
from pydantic import TypeAdapter, ValidationError

from doorfolio.fields import (
    Amount,
    CalendarDate,
    Email,
    Name,
    Notes,
    Omittable,
    Phone,
    PositiveAmount,
    Timestamp,
)
from doorfolio.schemas import RequestModel
from doorfolio.text import build_city_key
from tests.support.input_cases import INPUT_CASES


class NameUpdate(RequestModel):
    full_name: Omittable[Name] = None


def parse_value(field_type, value):
    return TypeAdapter(field_type).validate_python(value)


@pytest.mark.parametrize(("value", "expected"), INPUT_CASES["validPhones"])
def test_phone_is_normalized_to_e164(value, expected):
    assert parse_value(Phone, value) == expected


@pytest.mark.parametrize("value", [*INPUT_CASES["invalidPhones"], "040 123 4567"])
def test_phone_must_be_a_valid_international_number(value):
    with pytest.raises(ValidationError):
        parse_value(Phone, value)


def test_name_is_trimmed_to_one_line():
    assert parse_value(Name, "  Aino\r\n Virtanen\u00a0") == "Aino Virtanen"


@pytest.mark.parametrize("value", ["", "   ", "\u200b", "x" * 121])
def test_name_must_have_1_to_120_visible_characters(value):
    with pytest.raises(ValidationError):
        parse_value(Name, value)


@pytest.mark.parametrize("field_type", [Name, Notes, Email])
@pytest.mark.parametrize("value", ["a\x00b@example.com", "a\ud800b@example.com"])
def test_text_that_postgresql_cannot_store_is_refused(field_type, value):
    with pytest.raises(ValidationError):
        parse_value(field_type, value)


def test_timestamp_is_converted_to_utc():
    timestamp = parse_value(Timestamp, "2027-06-15T00:30:00+02:00")

    assert timestamp.isoformat() == datetime(2027, 6, 14, 22, 30, tzinfo=UTC).isoformat()


@pytest.mark.parametrize(
    "value",
    ["2027-06-15T00:30:00", "1999-12-31T12:00:00Z", "0001-01-01T00:00:00+14:00", 1800000000, "1800000000"],
)
def test_timestamp_must_have_an_offset_and_a_supported_year(value):
    with pytest.raises(ValidationError):
        parse_value(Timestamp, value)


def test_date_after_2100_is_refused():
    with pytest.raises(ValidationError):
        parse_value(CalendarDate, "2101-01-01")


def test_amount_is_parsed_without_binary_rounding_error():
    assert parse_value(Amount, 1024.09) == Decimal("1024.09")


def test_amount_is_serialized_as_a_json_number():
    assert TypeAdapter(Amount).dump_json(Decimal("32.13")) == b"32.13"


@pytest.mark.parametrize("value", [0, -1, 1.005, 1e12, float("nan"), float("inf"), True])
def test_positive_amount_refuses_values_that_are_not_money(value):
    with pytest.raises(ValidationError):
        parse_value(PositiveAmount, value)


def test_omittable_field_can_be_left_out():
    assert NameUpdate.model_validate({}).model_dump(exclude_unset=True) == {}


def test_omittable_field_cannot_be_null():
    with pytest.raises(ValidationError):
        NameUpdate.model_validate({"fullName": None})


@pytest.mark.parametrize(
    ("city", "other_spelling"),
    [
        ("Jyväskylä", " JYVASKYLA "),
        ("Málaga", "Ma\u0301laga"),
        ("Łódź", "lodz"),
        ("San José", "san\u00a0 jose"),
    ],
)
def test_city_key_ignores_case_accents_and_spacing(city, other_spelling):
    assert build_city_key(city) == build_city_key(other_spelling)
