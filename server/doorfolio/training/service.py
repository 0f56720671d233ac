from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.agents.locking import select_agent_for_update
from doorfolio.clock import get_current_time
from doorfolio.errors import InvalidTransitionError, NotFoundError
from doorfolio.events.publisher import EventType, publish_agent_event
from doorfolio.models.agent import Agent, AgentStatus
from doorfolio.models.training import TrainingModule, TrainingProgress
from doorfolio.pagination import Page, PageQuery, fetch_page
from doorfolio.training.errors import TrainingIncompleteError
from doorfolio.training.schemas import TrainingModuleCreate, TrainingModuleUpdate


async def get_module(db_session: AsyncSession, module_id: UUID) -> TrainingModule:
    module = await db_session.get(TrainingModule, module_id)
    if module is None:
        raise NotFoundError(f"module_id={module_id} does not exist")
    return module


async def list_modules(db_session: AsyncSession, query: PageQuery) -> Page[TrainingModule]:
    order_by = (TrainingModule.order, TrainingModule.id)
    return await fetch_page(db_session, select(TrainingModule), query, order_by=order_by, descending=False)


async def create_module(db_session: AsyncSession, content: TrainingModuleCreate) -> TrainingModule:
    module = TrainingModule(**content.model_dump())
    db_session.add(module)
    await db_session.flush()
    return module


async def update_module(
    db_session: AsyncSession, module_id: UUID, update: TrainingModuleUpdate
) -> TrainingModule:
    module = await get_module(db_session, module_id)
    for name, value in update.model_dump(exclude_unset=True).items():
        setattr(module, name, value)
    return module


async def get_completion_times(db_session: AsyncSession, agent_id: UUID) -> dict[UUID, datetime]:
    """Map the id of each module that the agent completed to the time of completion."""
    rows = await db_session.scalars(select(TrainingProgress).where(TrainingProgress.agent_id == agent_id))
    return {row.module_id: row.completed_at for row in rows}


def require_training_access(agent: Agent) -> None:
    # ACTIVE is included so that a retry that arrives after activation still succeeds.
    if agent.status not in {AgentStatus.TRAINING, AgentStatus.ACTIVE}:
        raise InvalidTransitionError(f"training is not open to an agent with status={agent.status}")


async def complete_module(db_session: AsyncSession, agent: Agent, module_id: UUID) -> TrainingProgress:
    require_training_access(agent)
    module = await get_module(db_session, module_id)
    await db_session.execute(
        insert(TrainingProgress).values(agent_id=agent.id, module_id=module.id).on_conflict_do_nothing()
    )
    return await db_session.get_one(TrainingProgress, (agent.id, module.id))


async def request_activation(db_session: AsyncSession, agent_id: UUID) -> None:
    agent = await select_agent_for_update(db_session, agent_id)
    require_training_access(agent)
    if agent.activation_requested_at is not None:
        return

    is_completed = exists().where(
        TrainingProgress.agent_id == agent.id, TrainingProgress.module_id == TrainingModule.id
    )
    incomplete_count = await db_session.scalar(select(func.count(TrainingModule.id)).where(~is_completed))
    if incomplete_count:
        raise TrainingIncompleteError(
            f"activation requires every module; incomplete_count={incomplete_count}"
        )

    agent.activation_requested_at = get_current_time()
    await publish_agent_event(db_session, agent.id, EventType.AGENT_CHANGED, agent.id)
