from fastapi import APIRouter

from doorfolio.config import get_settings
from doorfolio.database import DbSession
from doorfolio.models.assignment import ASSIGNMENT_LIMIT
from doorfolio.platform_settings.schemas import PlatformSettingsResponse
from doorfolio.platform_settings.service import list_served_cities

router = APIRouter(tags=["platform"])


@router.get("/platform-settings")
async def get_platform_settings(db_session: DbSession) -> PlatformSettingsResponse:
    settings = get_settings()
    return PlatformSettingsResponse(
        signing_rate=settings.signing_rate,
        monthly_rate=settings.monthly_rate,
        assignment_limit=ASSIGNMENT_LIMIT,
        cities=await list_served_cities(db_session),
        operations_phone=settings.operations_phone,
        operations_email=settings.operations_email,
        time_zone=settings.time_zone.key,
    )
