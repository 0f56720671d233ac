from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from doorfolio.auth.dependencies import AGENT_ERROR_RESPONSES, ActiveAgent
from doorfolio.database import DbSession
from doorfolio.error_responses import describe_errors
from doorfolio.errors import NotFoundError
from doorfolio.notifications import service
from doorfolio.notifications.schemas import NotificationList
from doorfolio.pagination import PageQuery

router = APIRouter(prefix="/notifications", tags=["notifications"], responses=AGENT_ERROR_RESPONSES)


@router.get("")
async def list_notifications(
    db_session: DbSession, agent: ActiveAgent, query: Annotated[PageQuery, Query()]
) -> NotificationList:
    page = await service.list_notifications(db_session, agent.id, query)
    unread_count = await service.count_unread_notifications(db_session, agent.id)
    return NotificationList(items=page.items, next_cursor=page.next_cursor, unread_count=unread_count)


@router.post("/read", status_code=204)
async def mark_all_notifications_read(db_session: DbSession, agent: ActiveAgent) -> None:
    await service.mark_all_notifications_read(db_session, agent.id)


@router.post("/{notification_id}/read", status_code=204, responses=describe_errors(NotFoundError))
async def mark_notification_read(db_session: DbSession, agent: ActiveAgent, notification_id: UUID) -> None:
    await service.mark_notification_read(db_session, agent.id, notification_id)
