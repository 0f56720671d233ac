from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from pydantic import Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

Rate = Annotated[Decimal, Field(ge=0, le=1, decimal_places=4)]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations and API key commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    database_timeout_seconds: float = Field(default=10, gt=0)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    auth_requests_per_minute: int = Field(default=20, ge=1)
    cors_origins: Annotated[list[str], NoDecode] = []

    lock_service_url: HttpUrl
    lock_service_token: SecretStr = Field(min_length=1)
    lock_service_timeout_seconds: float = Field(default=5, gt=0)

    smtp_host: str = Field(min_length=1)
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_starttls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_timeout_seconds: float = Field(default=10, gt=0)
    mail_from: str = Field(pattern=r".@.")

    media_directory: Path
    operations_phone: str = Field(min_length=1)
    operations_email: str = Field(pattern=r"^\S+@\S+$")

    signing_rate: Rate = Decimal("0.50")
    monthly_rate: Rate = Decimal("0.05")
    time_zone: ZoneInfo = ZoneInfo("UTC")

    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value


@cache
def get_database_settings() -> DatabaseSettings:
    return DatabaseSettings()


@cache
def get_settings() -> Settings:
    return Settings()
