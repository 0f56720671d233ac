import re

from stdnum import iban, numdb

from doorfolio.text import remove_marks

IBAN_REGISTRY = numdb.get("iban")
PREFIX_LENGTH = 4


def get_iban_length(country_code: str) -> int | None:
    """Return the length of a country's IBANs, or None if `country_code` is not in the registry."""
    _, country = IBAN_REGISTRY.info(country_code)[0]
    if not country:
        return None
    # The registry describes each field of a BBAN by its length and type, as in "4!a10!n".
    return PREFIX_LENGTH + sum(int(length) for length in re.findall(r"\d+", country["bban"]))


def normalize_iban(value: str) -> str:
    """Validate the length and checksum only, as the app does. Libraries differ on national formats."""
    compact_value = re.sub(r"[\s.:\u2010-\u2015-]", "", remove_marks(value)).upper().removeprefix("IBAN")
    if not re.fullmatch(r"[A-Z0-9]+", compact_value):
        raise ValueError("is not a valid IBAN: its characters must be ASCII letters and digits")
    expected_length = get_iban_length(compact_value[:2])
    if expected_length is None:
        raise ValueError("is not a valid IBAN: the country code is not in the registry")
    if len(compact_value) != expected_length:
        raise ValueError(f"is not a valid IBAN: length={len(compact_value)}, expected {expected_length}")
    # Mod-97 alone also accepts 00, 01 and 99 in place of the check digits 97, 98 and 02.
    if compact_value[2:PREFIX_LENGTH] != iban.calc_check_digits(compact_value):
        raise ValueError("is not a valid IBAN: the check digits do not match the checksum")
    return compact_value
