from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.agents.locking import select_agent_for_update
from doorfolio.assignments.service import end_unleased_assignments
from doorfolio.auth.sessions import end_all_sessions
from doorfolio.mail.notices import queue_notice
from doorfolio.models.access_code import AccessCode
from doorfolio.models.account import Account
from doorfolio.models.agent import Agent, AgentStatus, AgentStatusChange
from doorfolio.models.assignment import Assignment
from doorfolio.models.notification import Notification
from doorfolio.models.training import TrainingProgress
from doorfolio.visits.service import erase_agent_visits

ERASED_NAME = "Deleted agent"


async def delete_account(db_session: AsyncSession, locked_account: Account) -> None:
    await end_all_sessions(db_session, locked_account.id)
    agent_id = await db_session.scalar(select(Agent.id).where(Agent.account_id == locked_account.id))
    if agent_id is not None:
        await erase_agent(db_session, agent_id)

    # Foreign keys cascade to the reset code, the diagnostics and the usage events.
    await db_session.delete(locked_account)
    await queue_notice(
        db_session,
        locked_account.email,
        "Your Doorfolio account was deleted",
        "Your account, visits, contact details, usage data and diagnostics have been erased.",
        "Any leases and payouts stay on record, with the name and payout account they are owed to.",
    )


async def erase_agent(db_session: AsyncSession, agent_id: UUID) -> None:
    agent = await select_agent_for_update(db_session, agent_id)
    await end_unleased_assignments(db_session, agent.id)
    await erase_agent_visits(db_session, agent.id)
    for model in (AgentStatusChange, Notification, TrainingProgress):
        await db_session.execute(delete(model).filter_by(agent_id=agent.id))

    has_lease = await db_session.scalar(
        select(exists().where(Assignment.agent_id == agent.id, Assignment.lease.has()))
    )
    has_access_log = await db_session.scalar(select(exists().where(AccessCode.agent_id == agent.id)))
    if not has_lease:
        agent.payout_holder = agent.iban = None
    if not has_lease and not has_access_log:
        agent.full_name = ERASED_NAME

    agent.phone = agent.city = ""
    agent.public_email = agent.licence_no = agent.rejection_reason = None
    agent.experience_years = 0
    # A request that is waiting for the agent's row lock sees this status and is refused.
    agent.status = AgentStatus.SUSPENDED
