from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from doorfolio.fields import Omittable, Timestamp, constrain_text
from doorfolio.pagination import PageQuery, PageResponse
from doorfolio.schemas import RequestModel, ResponseModel

# With no spaces and at most three digits in a row, an identifier cannot carry a code or a sentence.
Identifier = Annotated[str, Field(pattern=r"^([A-Za-z_.-][0-9]{0,3})+$", max_length=80)]


class DiagnosticCreate(RequestModel):
    kind: Identifier = Field(examples=["lock_service_unavailable"])
    message: Annotated[str, constrain_text(min_length=0, max_length=10_000)]
    app_version: str = Field(pattern=r"^[0-9A-Za-z.+-]+$", max_length=40)
    platform: Identifier = Field(examples=["ios"])


class UsageEventCreate(RequestModel):
    name: Identifier = Field(examples=["screen_view.Agenda"])
    occurred_at: Timestamp


class UsageEventBatch(RequestModel):
    events: list[UsageEventCreate] = Field(max_length=200)


class DiagnosticListQuery(PageQuery):
    agent_id: Omittable[UUID] = None


class DiagnosticResponse(ResponseModel):
    id: UUID
    account_id: UUID
    agent_id: UUID | None
    kind: str
    message: str
    app_version: str
    platform: str
    created_at: datetime


class DiagnosticList(PageResponse[DiagnosticResponse]):
    pass
