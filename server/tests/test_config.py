import pytest
from pydantic import ValidationError

from doorfolio.config import Settings


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "JWT_SECRET",
        "LOCK_SERVICE_URL",
        "LOCK_SERVICE_TOKEN",
        "SMTP_HOST",
        "MAIL_FROM",
        "MEDIA_DIRECTORY",
        "OPERATIONS_PHONE",
        "OPERATIONS_EMAIL",
    ],
)
def test_required_variable_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:secret@localhost/doorfolio"),
        ("JWT_SECRET", "a-short-secret"),
        ("SIGNING_RATE", "50.5"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()) as error_info:
        Settings()

    assert value not in str(error_info.value)


def test_cors_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example.com, https://b.example.com")

    assert Settings().cors_origins == ["https://a.example.com", "https://b.example.com"]
