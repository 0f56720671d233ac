import pytest

from doorfolio.agents.iban import normalize_iban


@pytest.mark.parametrize(
    "value",
    [
        "NL92TEST0000123456",
        "nl92\u00a0test\u00a00000\u00a01234\u00a056",
        "IBAN: NL92-TEST-0000-1234-56",
        "\u2068NL92\u202fTEST\u200b0000 1234 56\u2069\n",
    ],
)
def test_pasted_iban_is_normalized(value):
    assert normalize_iban(value) == "NL92TEST0000123456"


@pytest.mark.parametrize("value", ["NO9386011117947", "BE68539007547034", "MT84MALT011000012345MTLCAST001S"])
def test_iban_of_any_registry_country_is_accepted(value):
    assert normalize_iban(value) == value


@pytest.mark.parametrize(
    ("value", "expected_message"),
    [
        ("NL92TEST0000123457", "checksum"),
        ("DE1399999999000012345678", "length"),
        ("DE01999999990000000105", "check digits"),
        ("XX57WEST12345698765432", "country code"),
        ("IBAN", "length"),
    ],
)
def test_invalid_iban_is_refused(value, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        normalize_iban(value)
