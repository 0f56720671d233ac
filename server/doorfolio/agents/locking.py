"""Row locks on agents. This module imports only models, so every service can use it.

Lock order: agent, property, assignment, visit, access code. Each lock is FOR NO KEY UPDATE
(`key_share=True`), because FOR UPDATE deadlocks with inserts that reference the locked row.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.errors import AgentNotActiveError, NotFoundError
from doorfolio.models.agent import Agent, AgentStatus


async def select_agent_for_update(db_session: AsyncSession, agent_id: UUID) -> Agent:
    """Lock the agent's row and reload its columns. Loaded relationships are reset."""
    agent = await db_session.scalar(
        select(Agent)
        .where(Agent.id == agent_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if agent is None:
        raise NotFoundError(f"agent_id={agent_id} does not exist")
    return agent


async def select_active_agent_for_update(db_session: AsyncSession, agent_id: UUID) -> Agent:
    """Lock the agent's row, and refuse an agent who was suspended since the request was authenticated."""
    agent = await select_agent_for_update(db_session, agent_id)
    if agent.status is not AgentStatus.ACTIVE:
        raise AgentNotActiveError(f"agent has status={agent.status}")
    return agent
