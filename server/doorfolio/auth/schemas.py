from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field

from doorfolio.fields import Email, Name
from doorfolio.pagination import PageResponse
from doorfolio.schemas import RequestModel, ResponseModel

# Passwords are not trimmed. A too-short existing password is a wrong password, not a malformed request.
Password = Annotated[str, Field(max_length=128, pattern=r"^[^\x00]*$")]
NewPassword = Annotated[Password, Field(min_length=10)]


class AccountCreate(RequestModel):
    email: Email
    password: NewPassword
    device_name: Name | None = None


class SessionCreate(RequestModel):
    email: Email
    password: Password
    device_name: Name | None = None


class TokenResponse(ResponseModel):
    token: str
    account_id: UUID


class SessionSummary(ResponseModel):
    id: UUID
    device_name: str | None
    created_at: datetime
    last_used_at: datetime


class SessionResponse(SessionSummary):
    is_current: bool


class SessionList(PageResponse[SessionResponse]):
    pass


class AuditLogEntryResponse(ResponseModel):
    id: UUID
    actor: str = Field(description="The name of the API key, or `cli`.")
    action: str
    payload: dict[str, Any] | None
    created_at: datetime


class AuditLogEntryList(PageResponse[AuditLogEntryResponse]):
    pass
