from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from doorfolio.agents import service
from doorfolio.agents.schemas import AgentList, AgentListQuery, AgentResponse, AgentStatusUpdate
from doorfolio.agents.transitions import change_agent_status
from doorfolio.auth.dependencies import create_operations_router
from doorfolio.database import DbSession
from doorfolio.error_responses import describe_errors
from doorfolio.errors import InvalidTransitionError, NotFoundError
from doorfolio.mail.dependencies import send_mail_after_commit

router = create_operations_router()


@router.get("/agents")
async def list_agents(db_session: DbSession, query: Annotated[AgentListQuery, Query()]) -> AgentList:
    return AgentList.model_validate(await service.list_agents(db_session, query))


@router.patch(
    "/agents/{agent_id}",
    dependencies=[Depends(send_mail_after_commit)],
    responses=describe_errors(NotFoundError, InvalidTransitionError),
)
async def update_agent_status(
    db_session: DbSession, agent_id: UUID, body: AgentStatusUpdate
) -> AgentResponse:
    return AgentResponse.model_validate(await change_agent_status(db_session, agent_id, body))
