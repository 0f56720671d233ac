from pydantic import Field

from doorfolio.fields import JsonDecimal
from doorfolio.schemas import ResponseModel


class PlatformSettingsResponse(ResponseModel):
    signing_rate: JsonDecimal
    monthly_rate: JsonDecimal
    assignment_limit: int
    cities: list[str] = Field(description="The cities that have a property which is not offline.")
    operations_phone: str
    operations_email: str
    time_zone: str
