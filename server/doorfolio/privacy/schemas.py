from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from doorfolio.access_codes.schemas import AccessLogEntryResponse
from doorfolio.agents.schemas import AgentResponse
from doorfolio.auth.schemas import Password, SessionSummary
from doorfolio.fields import JsonDecimal
from doorfolio.models.assignment import AssignmentState
from doorfolio.models.notification import NotificationKind
from doorfolio.models.payout import PayoutKind, PayoutStatus
from doorfolio.models.visit import VisitOutcome, VisitStatus
from doorfolio.schemas import RequestModel, ResponseModel
from doorfolio.telemetry.schemas import DiagnosticResponse
from doorfolio.training.schemas import TrainingProgressResponse


class AccountDeletionCreate(RequestModel):
    password: Password


class ExportedAccount(ResponseModel):
    id: UUID
    email: str
    created_at: datetime


class ExportedProperty(ResponseModel):
    id: UUID
    title: str
    address_line: str
    city: str


class ExportedLease(ResponseModel):
    signed_date: date
    start_date: date
    end_date: date
    monthly_rent: JsonDecimal
    currency: str


class ExportedAssignment(ResponseModel):
    id: UUID
    state: AssignmentState
    reserved_at: datetime
    ended_at: datetime | None
    property: ExportedProperty
    lease: ExportedLease | None


class ExportedVisit(ResponseModel):
    """`prospectName`, `prospectPhone` and `notes` are null unless the agent is active."""

    id: UUID
    property_id: UUID
    start: datetime
    duration_min: int
    status: VisitStatus
    outcome: VisitOutcome | None
    prospect_name: str | None
    prospect_phone: str | None
    notes: str | None


class ExportedPayoutLine(ResponseModel):
    id: UUID
    assignment_id: UUID
    kind: PayoutKind
    period: str
    base_rent: JsonDecimal
    rate: JsonDecimal
    amount: JsonDecimal
    currency: str
    status: PayoutStatus
    paid_at: datetime | None


class ExportedNotification(ResponseModel):
    kind: NotificationKind
    address_line: str | None
    created_at: datetime
    read_at: datetime | None


class ExportedUsageEvent(ResponseModel):
    name: str
    occurred_at: datetime


class AccountExport(ResponseModel):
    exported_at: datetime
    account: ExportedAccount
    sessions: list[SessionSummary]
    diagnostics: list[DiagnosticResponse]
    usage_events: list[ExportedUsageEvent]
    agent: AgentResponse | None = None
    training_progress: list[TrainingProgressResponse] = Field(default_factory=list)
    assignments: list[ExportedAssignment] = Field(default_factory=list)
    visits: list[ExportedVisit] = Field(default_factory=list)
    access_log: list[AccessLogEntryResponse] = Field(default_factory=list)
    payout_lines: list[ExportedPayoutLine] = Field(default_factory=list)
    notifications: list[ExportedNotification] = Field(default_factory=list)
