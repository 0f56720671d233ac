from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, Field

from doorfolio.fields import JsonDecimal, Omittable
from doorfolio.models.payout import PayoutKind, PayoutStatus
from doorfolio.pagination import PageQuery, PageResponse
from doorfolio.schemas import RequestModel, ResponseModel

Period = Annotated[str, Field(pattern=r"^(20[0-9]{2}|2100)-(0[1-9]|1[0-2])$", examples=["2027-03"])]


class PayoutLineQuery(PageQuery):
    period: Omittable[Period] = None


class OperationsPayoutLineQuery(PayoutLineQuery):
    status: Omittable[PayoutStatus] = None
    assignment_id: Omittable[UUID] = None
    agent_id: Omittable[UUID] = None


class PayoutLineUpdate(RequestModel):
    status: PayoutStatus


class PayoutProperty(ResponseModel):
    id: UUID
    title: str
    address_line: str


class PayoutLineResponse(ResponseModel):
    """`amount` is `baseRent` times `rate`. `dueDate` is the signing day or the lease month's first day."""

    id: UUID
    agent_id: UUID
    assignment_id: UUID
    kind: PayoutKind
    period: str
    due_date: date
    base_rent: JsonDecimal
    rate: JsonDecimal
    amount: JsonDecimal
    currency: str
    status: PayoutStatus
    paid_at: datetime | None
    lease_start: date = Field(validation_alias=AliasPath("lease", "start_date"))
    lease_end: date = Field(validation_alias=AliasPath("lease", "end_date"))
    property: PayoutProperty = Field(validation_alias=AliasPath("lease", "assignment", "property"))


class PayoutTotal(ResponseModel):
    """The sum of the lines in one currency, and its split by status."""

    currency: str
    amount: JsonDecimal
    pending: JsonDecimal
    approved: JsonDecimal
    paid: JsonDecimal


class PayoutLineList(PageResponse[PayoutLineResponse]):
    """`totals` covers all pages."""

    totals: list[PayoutTotal]


class OperationsPayoutLineResponse(PayoutLineResponse):
    agent_name: str = Field(validation_alias=AliasPath("agent", "full_name"))
    payout_holder: str | None = Field(validation_alias=AliasPath("agent", "payout_holder"))
    iban: str | None = Field(validation_alias=AliasPath("agent", "iban"))


class OperationsPayoutLineList(PageResponse[OperationsPayoutLineResponse]):
    pass


class PeriodTotal(ResponseModel):
    period: str
    amount: JsonDecimal


class CurrencySummary(ResponseModel):
    currency: str
    months: list[PeriodTotal] = Field(description="The last 12 periods, oldest first, including empty ones")
    projected: JsonDecimal = Field(
        description="This month's lines plus the monthly lines still to come in it"
    )
    year_to_date: JsonDecimal


class PayoutSummary(ResponseModel):
    current_period: str
    first_period: str | None = Field(description="The earliest period with a line")
    currencies: list[CurrencySummary]
