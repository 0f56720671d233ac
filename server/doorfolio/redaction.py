"""Removes secrets and contact details from free text before it is logged or stored."""

import re

SENSITIVE_TEXT = re.compile(
    r"""
      bearer\s+[\w.~+/=-]+                                          # authorization header
    | eyJ[\w-]+\.[\w-]+\.[\w-]*                                     # session token
    | dfk_[\w-]+                                                    # API key
    | (?:password|token|iban|prospect_?name|notes)\\?["']?\s*[:=]\s*
      (?:"(?:[^"\\]|\\.)*"|'[^']*'|[^\n,&}]+)                       # value of a sensitive key
    | failing\ row\ contains\ .*                                    # PostgreSQL constraint violation
    | \b[a-z]{2}\d{2}(?:\s?[a-z\d]){11,30}\b                        # IBAN
    | [\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)++(?!:\d)                     # email, but not a stack frame
    | \+\d[\d\s().-]{5,20}\d                                        # phone number
    | (?<!\d:)(?<![\w-])\d{3,4}\ ?\d{3,11}(?![\w-])                 # access code, but not line:column
    """,
    re.IGNORECASE | re.VERBOSE,
)


def redact_text(text: str) -> str:
    return SENSITIVE_TEXT.sub("[redacted]", text)
