import pytest

from doorfolio.redaction import redact_text


@pytest.mark.parametrize(
    "sensitive_text",
    [
        "004817",
        "4829 1377",
        "482 913",
        "Bearer abc.def",
        "eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2lnbmF0dXJl",
        "dfk_Zm9v-YmFy",
        "NL92TEST0000123456",
        "nl92 test 0000 1234 56",
        "+358 40 123 4567",
        "0401234567",
        "maria.lopez@example.com",
        'password: "two words, one comma"',
        "prospectName=Maria López",
    ],
)
def test_sensitive_text_is_redacted(sensitive_text):
    assert redact_text(f"failed, {sensitive_text}, retrying") == "failed, [redacted], retrying"


@pytest.mark.parametrize(
    "text",
    [
        "Request failed with status code 502",
        "timeout of 15000ms exceeded at 2027-03-04T09:45:00Z",
        "POST /visits/12345678-1234-4234-8234-123456789012/access-codes",
        "at AgendaScreen (index.android.bundle:1:482913)",
    ],
)
def test_debugging_context_is_kept(text):
    assert redact_text(text) == text
