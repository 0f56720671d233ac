from fastapi import APIRouter, Depends

from doorfolio.agents import service
from doorfolio.agents.errors import AgentExistsError
from doorfolio.agents.schemas import AgentCreate, AgentResponse, AgentUpdate
from doorfolio.auth.dependencies import CurrentAgent, CurrentCaller
from doorfolio.auth.errors import InvalidPasswordError
from doorfolio.database import DbSession
from doorfolio.error_responses import describe_errors
from doorfolio.errors import AgentNotActiveError, NotFoundError, RateLimitedError, UnauthenticatedError
from doorfolio.mail.dependencies import send_mail_after_commit

router = APIRouter(prefix="/agents", tags=["agents"], responses=describe_errors(UnauthenticatedError))


@router.post(
    "",
    status_code=201,
    dependencies=[Depends(send_mail_after_commit)],
    responses=describe_errors(AgentExistsError),
)
async def register_agent(db_session: DbSession, caller: CurrentCaller, body: AgentCreate) -> AgentResponse:
    return AgentResponse.model_validate(await service.register_agent(db_session, caller.account_id, body))


@router.get("/me", responses=describe_errors(NotFoundError))
async def get_current_agent(db_session: DbSession, caller: CurrentCaller) -> AgentResponse:
    if caller.agent is None:
        raise NotFoundError("account has not registered as an agent")
    return AgentResponse.model_validate(await service.get_agent(db_session, caller.agent.id))


@router.patch(
    "/me",
    dependencies=[Depends(send_mail_after_commit)],
    responses=describe_errors(AgentNotActiveError, InvalidPasswordError, NotFoundError, RateLimitedError),
)
async def update_current_agent(
    db_session: DbSession, caller: CurrentCaller, agent: CurrentAgent, body: AgentUpdate
) -> AgentResponse:
    return AgentResponse.model_validate(
        await service.update_agent(db_session, caller.account_id, agent.id, body)
    )
