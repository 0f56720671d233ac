from datetime import datetime
from uuid import UUID

from doorfolio.fields import JsonDecimal
from doorfolio.models.notification import NotificationKind
from doorfolio.pagination import PageResponse
from doorfolio.schemas import ResponseModel


class NotificationResponse(ResponseModel):
    """The app words the text from `kind`. Fields that do not apply to the kind are null or empty."""

    id: UUID
    kind: NotificationKind
    created_at: datetime
    read_at: datetime | None
    property_id: UUID | None
    address_line: str | None
    visit_id: UUID | None
    start: datetime | None
    prospect_names: list[str]
    amount: JsonDecimal | None
    currency: str | None
    period: str | None


class NotificationList(PageResponse[NotificationResponse]):
    unread_count: int
