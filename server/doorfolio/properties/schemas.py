from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, computed_field
from typing_extensions import TypedDict

from doorfolio.config import get_settings
from doorfolio.fields import Amount, JsonDecimal, Name, Notes, Omittable, PositiveAmount, constrain_text
from doorfolio.media.schemas import PropertyImage, build_full_url, build_property_image
from doorfolio.models.property import PropertyStatus
from doorfolio.pagination import PageQuery, PageResponse
from doorfolio.payouts.schedule import calculate_amount
from doorfolio.schemas import CamelCaseModel, RequestModel, ResponseModel


def remove_duplicates(values: list[str]) -> list[str]:
    return list(dict.fromkeys(values))


def validate_lock_id(lock_id: str) -> str:
    if lock_id in {".", ".."}:
        raise ValueError("must not be a dot segment, which a lock service URL cannot contain")
    return lock_id


AddressLine = Annotated[str, constrain_text(max_length=200)]
Amenities = Annotated[list[Name], Field(max_length=50), AfterValidator(remove_duplicates)]
Area = Annotated[float, Field(gt=0, le=100_000)]
Currency = Annotated[str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z]{3}$")]
Description = Annotated[str, constrain_text(min_length=0, max_length=5000)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
LockId = Annotated[str, constrain_text(max_length=120), AfterValidator(validate_lock_id)]
RoomCount = Annotated[int, Field(ge=0, le=100)]


class PortfolioSort(StrEnum):
    NEWEST = auto()
    RENT_ASC = auto()
    RENT_DESC = auto()


class PortfolioFilters(CamelCaseModel):
    district: Omittable[Name] = None
    rooms: Omittable[RoomCount] = None
    rent_min: Omittable[Amount] = None
    rent_max: Omittable[Amount] = None


class PortfolioQuery(PortfolioFilters, PageQuery):
    sort_by: PortfolioSort = PortfolioSort.NEWEST


class OperationsPropertyQuery(PageQuery):
    status: Omittable[PropertyStatus] = None


class PropertyCreate(RequestModel):
    title: Name
    address_line: AddressLine
    district: Name
    city: Name
    lat: Latitude
    lng: Longitude
    rooms: RoomCount
    area_sqm: Area
    rent: PositiveAmount
    deposit: Amount
    currency: Currency
    amenities: Amenities
    description: Description
    availability_notes: Notes | None = None
    lock_id: LockId | None = None
    lock_name: Name | None = None
    status: Literal[PropertyStatus.AVAILABLE, PropertyStatus.OFFLINE]


class PropertyUpdate(RequestModel):
    title: Omittable[Name] = None
    address_line: Omittable[AddressLine] = None
    district: Omittable[Name] = None
    city: Omittable[Name] = None
    lat: Omittable[Latitude] = None
    lng: Omittable[Longitude] = None
    rooms: Omittable[RoomCount] = None
    area_sqm: Omittable[Area] = None
    rent: Omittable[PositiveAmount] = None
    deposit: Omittable[Amount] = None
    currency: Omittable[Currency] = None
    amenities: Omittable[Amenities] = None
    description: Omittable[Description] = None
    availability_notes: Notes | None = None
    lock_id: LockId | None = None
    lock_name: Name | None = None
    status: Omittable[PropertyStatus] = None


class EstimatedEarnings(TypedDict):
    """What a lease at the listed rent would pay at the current rates."""

    signing: JsonDecimal
    monthly: JsonDecimal


class PublicProperty(ResponseModel):
    """The fields that can appear in an advertisement."""

    id: UUID
    title: str
    address_line: str
    district: str
    city: str
    lat: float
    lng: float
    rooms: int
    area_sqm: float
    rent: JsonDecimal
    deposit: JsonDecimal
    currency: str
    amenities: list[str]
    description: str
    status: PropertyStatus
    updated_at: datetime
    photo_ids: list[UUID] = Field(exclude=True)

    @computed_field
    def photos(self) -> list[str]:
        return [build_full_url(photo_id) for photo_id in self.photo_ids]

    @computed_field
    def images(self) -> list[PropertyImage]:
        return [build_property_image(photo_id) for photo_id in self.photo_ids]


class PropertyResponse(PublicProperty):
    assigned_agent_id: UUID | None
    availability_notes: str | None
    lock_id: str | None
    lock_name: str | None

    @computed_field
    def estimated_earnings(self) -> EstimatedEarnings:
        settings = get_settings()
        return EstimatedEarnings(
            signing=calculate_amount(self.rent, settings.signing_rate),
            monthly=calculate_amount(self.rent, settings.monthly_rate),
        )

    def redact_other_agent(self, viewer_agent_id: UUID) -> None:
        """A former agent can still read the property, but must not learn who represents it now."""
        if self.assigned_agent_id != viewer_agent_id:
            self.assigned_agent_id = None


class PropertyList(PageResponse[PropertyResponse]):
    pass


class PropertyCount(ResponseModel):
    count: int


class PropertyFilterOptions(ResponseModel):
    """The values in the agent's Portfolio. `currency` is null unless all properties have the same one."""

    districts: list[str]
    rooms: list[int]
    rent_min: JsonDecimal | None
    rent_max: JsonDecimal | None
    currency: str | None


class PublicContact(ResponseModel):
    full_name: str
    phone: str
    public_email: str | None


class ListingResponse(PublicProperty):
    assigned_agent: PublicContact


class ListingList(PageResponse[ListingResponse]):
    pass
