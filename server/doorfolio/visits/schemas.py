from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from doorfolio.fields import Name, Notes, Omittable, Phone, Timestamp
from doorfolio.models.visit import MAX_DURATION_MIN, MIN_DURATION_MIN, VisitOutcome, VisitStatus
from doorfolio.pagination import PageQuery, PageResponse
from doorfolio.schemas import RequestModel, ResponseModel

Duration = Annotated[int, Field(ge=MIN_DURATION_MIN, le=MAX_DURATION_MIN)]
VisitNotes = Annotated[Notes | None, AfterValidator(lambda notes: notes or None)]


class VisitCreate(RequestModel):
    id: Omittable[UUID] = None
    property_id: UUID
    start: Timestamp
    duration_min: Duration = 30
    prospect_name: Name
    prospect_phone: Phone
    notes: VisitNotes = None
    queued_at: Omittable[Timestamp] = None


class VisitUpdate(RequestModel):
    id: Omittable[UUID] = None
    property_id: Omittable[UUID] = None
    start: Omittable[Timestamp] = None
    duration_min: Omittable[Duration] = None
    prospect_name: Omittable[Name] = None
    prospect_phone: Omittable[Phone] = None
    notes: VisitNotes = None
    status: Omittable[VisitStatus] = None
    outcome: VisitOutcome | None = None
    expected_version: Omittable[Annotated[int, Field(ge=0, lt=2**31)]] = None
    queued_at: Omittable[Timestamp] = None


class VisitQuery(PageQuery):
    start_from: Omittable[Timestamp] = None
    start_before: Omittable[Timestamp] = None
    property_id: Omittable[UUID] = None


class OperationsVisitQuery(VisitQuery):
    outcome: Omittable[VisitOutcome] = None


class VisitResponse(ResponseModel):
    id: UUID
    property_id: UUID
    agent_id: UUID
    start: datetime
    duration_min: int
    prospect_name: str
    prospect_phone: str
    notes: str | None
    status: VisitStatus
    outcome: VisitOutcome | None
    version: int
    updated_at: datetime


class VisitList(PageResponse[VisitResponse]):
    pass
