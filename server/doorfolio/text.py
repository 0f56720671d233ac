"""Normalization of text as people type and paste it."""

import unicodedata

# Unicode defines no decomposition for these letters.
BASE_LETTERS = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "ħ": "h", "\u0131": "i", "æ": "ae", "œ": "oe"})


def remove_marks(text: str) -> str:
    """Remove accents and invisible formatting characters, and fold compatibility forms such as U+00A0."""
    decomposed_text = unicodedata.normalize("NFKD", text)
    return "".join(char for char in decomposed_text if unicodedata.category(char) not in {"Mn", "Cf"})


def build_city_key(city: str) -> str:
    """Return a key that is equal for spellings of `city` that differ in case, accents or spacing."""
    return " ".join(remove_marks(city).casefold().translate(BASE_LETTERS).split())
