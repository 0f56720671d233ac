from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from doorfolio.database import DbSession
from doorfolio.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(db_session: DbSession) -> HealthResponse:
    await db_session.execute(select(1))
    return HealthResponse(status="ok")
