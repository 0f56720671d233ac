from datetime import datetime
from uuid import UUID

from pydantic import Field

from doorfolio.fields import Omittable
from doorfolio.models.access_code import RevocationReason
from doorfolio.pagination import PageQuery, PageResponse
from doorfolio.schemas import RequestModel, ResponseModel


class AccessCodeCreate(RequestModel):
    id: Omittable[UUID] = Field(
        default=None, description="Idempotency key: a retry with the same value spends no further refresh."
    )
    only_if_none: bool = Field(
        default=False, description="Return the visit's code if it has one, instead of replacing it."
    )


class AccessCodeResponse(ResponseModel):
    id: UUID
    visit_id: UUID
    lock_id: str
    lock_name: str | None
    code: str = Field(repr=False, description="6 to 8 digits. Leading zeros are significant.")
    valid_from: datetime
    valid_to: datetime = Field(description="The end of the window that the lock has confirmed.")
    issued_at: datetime
    refreshes_remaining: int


class AccessLogQuery(PageQuery):
    property_id: Omittable[UUID] = None
    lock_sync_pending: Omittable[bool] = None


class AccessLogEntryResponse(ResponseModel):
    id: UUID
    visit_id: UUID | None = Field(description="Null once the visit is deleted.")
    agent_id: UUID
    property_id: UUID
    lock_id: str
    lock_name: str | None
    valid_from: datetime
    valid_to: datetime
    created_at: datetime
    issued_at: datetime | None = Field(description="Null if the digits were never sent to the agent.")
    revoked_at: datetime | None
    revocation_reason: RevocationReason | None
    lock_sync_pending: bool = Field(description="The lock has not confirmed a revocation or window change.")


class AccessLogEntryList(PageResponse[AccessLogEntryResponse]):
    pass
