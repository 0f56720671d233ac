from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, StrictInt, field_validator

from doorfolio.agents.iban import normalize_iban
from doorfolio.auth.schemas import Password
from doorfolio.fields import Clearable, Email, Name, Notes, Omittable, Phone, constrain_text
from doorfolio.models.agent import MAX_REMINDER_LEAD_MINUTES, AgentStatus
from doorfolio.pagination import PageQuery, PageResponse
from doorfolio.schemas import RequestModel, ResponseModel

Iban = Annotated[
    str, constrain_text(max_length=80), AfterValidator(normalize_iban), Field(examples=["NL92TEST0000123456"])
]


class AgentCreate(RequestModel):
    full_name: Name
    phone: Phone
    city: Name
    experience_years: StrictInt = Field(ge=0, le=60)
    licence_no: Clearable[Name] = None
    consent: StrictBool = Field(json_schema_extra={"const": True})

    @field_validator("consent")
    @classmethod
    def require_consent(cls, consent: bool) -> bool:
        if not consent:
            raise ValueError("must be true")
        return consent


class NotificationPreferencesUpdate(RequestModel):
    """A preference that is left out keeps its value."""

    notify_visit_reminders: Omittable[StrictBool] = Field(default=None, alias="visitReminders")
    reminder_lead_minutes: Omittable[Annotated[StrictInt, Field(ge=5, le=MAX_REMINDER_LEAD_MINUTES)]] = None
    notify_property_updates: Omittable[StrictBool] = Field(default=None, alias="propertyUpdates")
    notify_payouts: Omittable[StrictBool] = Field(default=None, alias="payouts")


class AgentUpdate(RequestModel):
    """`payoutHolder` and `iban` require `currentPassword`."""

    phone: Omittable[Phone] = None
    public_email: Clearable[Email] = None
    payout_holder: Name | None = None
    iban: Iban | None = None
    notification_preferences: Omittable[NotificationPreferencesUpdate] = None
    usage_data_enabled: Omittable[StrictBool] = None
    current_password: Omittable[Password] = None


class AgentStatusUpdate(RequestModel):
    status: AgentStatus
    rejection_reason: Clearable[Notes] = None


class AgentListQuery(PageQuery):
    status: Omittable[AgentStatus] = None


class NotificationPreferences(ResponseModel):
    visit_reminders: bool
    reminder_lead_minutes: int
    property_updates: bool
    payouts: bool


class StatusChangeResponse(ResponseModel):
    status: AgentStatus
    changed_at: datetime


class AgentResponse(ResponseModel):
    id: UUID
    auth_uid: UUID = Field(validation_alias="account_id")
    email: str
    full_name: str
    phone: str
    public_email: str | None
    city: str
    experience_years: int
    licence_no: str | None
    status: AgentStatus
    status_history: list[StatusChangeResponse]
    rejection_reason: str | None
    activation_requested_at: datetime | None
    payout_holder: str | None
    iban: str | None
    has_payout_account: bool
    notification_preferences: NotificationPreferences
    usage_data_enabled: bool
    created_at: datetime


class AgentList(PageResponse[AgentResponse]):
    pass
