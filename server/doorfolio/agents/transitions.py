from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.access_codes.revocation import revoke_agent_codes
from doorfolio.agents.locking import select_agent_for_update
from doorfolio.agents.mails import queue_status_mail
from doorfolio.agents.schemas import AgentStatusUpdate
from doorfolio.agents.service import get_agent
from doorfolio.errors import InvalidTransitionError, ValidationFailedError
from doorfolio.events.publisher import EventType, publish_agent_event
from doorfolio.models.access_code import RevocationReason
from doorfolio.models.agent import Agent, AgentStatus, AgentStatusChange

ALLOWED_TRANSITIONS: dict[AgentStatus, set[AgentStatus]] = {
    AgentStatus.APPLIED: {AgentStatus.EVALUATING, AgentStatus.REJECTED},
    AgentStatus.EVALUATING: {AgentStatus.TRAINING, AgentStatus.REJECTED},
    AgentStatus.TRAINING: {AgentStatus.ACTIVE, AgentStatus.REJECTED},
    AgentStatus.ACTIVE: {AgentStatus.SUSPENDED},
    AgentStatus.SUSPENDED: {AgentStatus.ACTIVE},
    AgentStatus.REJECTED: set(),
}


def validate_transition(agent: Agent, update: AgentStatusUpdate) -> None:
    if update.status not in ALLOWED_TRANSITIONS[agent.status]:
        raise InvalidTransitionError(f"status cannot change from {agent.status} to {update.status}")
    if (
        agent.status is AgentStatus.TRAINING
        and update.status is AgentStatus.ACTIVE
        and agent.activation_requested_at is None
    ):
        raise InvalidTransitionError(
            "status cannot change from training to active without an activation request"
        )
    if update.status is AgentStatus.REJECTED and update.rejection_reason is None:
        raise ValidationFailedError({"rejectionReason": "is required when status is rejected"})
    if update.status is not AgentStatus.REJECTED and update.rejection_reason is not None:
        raise ValidationFailedError({"rejectionReason": "is allowed only when status is rejected"})


async def change_agent_status(db_session: AsyncSession, agent_id: UUID, update: AgentStatusUpdate) -> Agent:
    await select_agent_for_update(db_session, agent_id)
    agent = await get_agent(db_session, agent_id)
    validate_transition(agent, update)

    agent.status = update.status
    agent.rejection_reason = update.rejection_reason
    agent.status_history.append(AgentStatusChange(status=update.status))
    await db_session.flush()

    if agent.status is AgentStatus.SUSPENDED:
        await revoke_agent_codes(db_session, agent.id, RevocationReason.AGENT_SUSPENDED)
        # Revocation locks the agent again, which unloads its relationships.
        agent = await get_agent(db_session, agent_id)
    await queue_status_mail(db_session, agent)
    await publish_agent_event(db_session, agent.id, EventType.AGENT_CHANGED, agent.id)
    return agent
