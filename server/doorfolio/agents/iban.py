import re

from stdnum import iban

from doorfolio.text import remove_marks


def normalize_iban(value: str) -> str:
    compact_value = re.sub(r"[\s.:\u2010-\u2015-]", "", remove_marks(value)).upper().removeprefix("IBAN")
    # check_country would also require the bank to be in the library's national registries, which go stale.
    if not compact_value.isascii() or not iban.is_valid(compact_value, check_country=False):
        raise ValueError("is not a valid IBAN: the country code, length or checksum is wrong")
    # Mod-97 alone also accepts 00, 01 and 99 in place of the check digits 97, 98 and 02.
    if compact_value[2:4] != iban.calc_check_digits(compact_value):
        raise ValueError("is not a valid IBAN: the check digits are wrong")
    return iban.compact(compact_value)
