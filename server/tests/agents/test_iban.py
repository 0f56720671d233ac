from string import ascii_uppercase

import pytest

from doorfolio.agents.iban import get_iban_length, normalize_iban
from tests.support.input_cases import INPUT_CASES


@pytest.mark.parametrize(("value", "expected"), INPUT_CASES["validIbans"])
def test_valid_iban_is_normalized(value, expected):
    assert normalize_iban(value) == expected


@pytest.mark.parametrize(("value", "expected_message"), INPUT_CASES["invalidIbans"])
def test_invalid_iban_is_refused(value, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        normalize_iban(value)


def test_countries_and_lengths_match_the_registry():
    country_codes = [first + second for first in ascii_uppercase for second in ascii_uppercase]

    lengths = {code: get_iban_length(code) for code in country_codes if get_iban_length(code)}

    assert lengths == INPUT_CASES["ibanLengths"]
