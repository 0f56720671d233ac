from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, selectinload

from doorfolio.agents.errors import AgentExistsError
from doorfolio.agents.locking import select_agent_for_update
from doorfolio.agents.mails import queue_payout_account_mail, queue_status_mail
from doorfolio.agents.schemas import AgentCreate, AgentListQuery, AgentUpdate
from doorfolio.auth.accounts import confirm_password, select_account_for_update
from doorfolio.auth.errors import InvalidPasswordError
from doorfolio.errors import NotFoundError
from doorfolio.events.publisher import EventType, publish_agent_event
from doorfolio.models.account import Account
from doorfolio.models.agent import Agent, AgentStatus, AgentStatusChange
from doorfolio.pagination import Page, fetch_page
from doorfolio.telemetry.service import delete_usage_events

PAYOUT_FIELDS = {"payout_holder", "iban"}

# Loads all that AgentResponse needs. The inner join leaves out agents whose account is deleted.
SELECT_AGENTS = (
    select(Agent)
    .join(Agent.account)
    .options(contains_eager(Agent.account), selectinload(Agent.status_history))
)


async def get_agent(db_session: AsyncSession, agent_id: UUID) -> Agent:
    agent = await db_session.scalar(SELECT_AGENTS.where(Agent.id == agent_id))
    if agent is None:
        raise NotFoundError(f"agent_id={agent_id} does not exist")
    return agent


async def get_agent_by_email(db_session: AsyncSession, email: str) -> Agent:
    agent = await db_session.scalar(SELECT_AGENTS.where(Account.email == email))
    if agent is None:
        raise NotFoundError(f"no agent has email={email}")
    return agent


async def list_agents(db_session: AsyncSession, query: AgentListQuery) -> Page[Agent]:
    statement = SELECT_AGENTS
    if query.status is not None:
        statement = statement.where(Agent.status == query.status)
    return await fetch_page(
        db_session, statement, query, order_by=[Agent.created_at, Agent.id], descending=True
    )


async def list_applicants(db_session: AsyncSession) -> list[Agent]:
    is_applicant = Agent.status.in_([AgentStatus.APPLIED, AgentStatus.EVALUATING, AgentStatus.TRAINING])
    return list(await db_session.scalars(SELECT_AGENTS.where(is_applicant).order_by(Agent.created_at)))


async def register_agent(db_session: AsyncSession, account_id: UUID, registration: AgentCreate) -> Agent:
    # The row lock serializes a double submission.
    account = await select_account_for_update(db_session, account_id)
    if await db_session.scalar(select(exists().where(Agent.account_id == account_id))):
        raise AgentExistsError(f"account_id={account_id} already has an agent")

    agent = Agent(
        **registration.model_dump(exclude={"consent"}),
        account=account,
        status=AgentStatus.APPLIED,
        status_history=[AgentStatusChange(status=AgentStatus.APPLIED)],
    )
    db_session.add(agent)
    await db_session.flush()
    await queue_status_mail(db_session, agent)
    return agent


async def update_agent(
    db_session: AsyncSession, account_id: UUID, agent_id: UUID, update: AgentUpdate
) -> Agent:
    changes = update.model_dump(exclude_unset=True, exclude={"current_password"})
    changes |= changes.pop("notification_preferences", {})
    if PAYOUT_FIELDS & changes.keys():
        if update.current_password is None:
            raise InvalidPasswordError("currentPassword is required with payoutHolder or iban")
        await confirm_password(db_session, account_id, update.current_password)

    await select_agent_for_update(db_session, agent_id)
    agent = await get_agent(db_session, agent_id)
    previous_payout_account = (agent.payout_holder, agent.iban)
    for name, value in changes.items():
        setattr(agent, name, value)

    if (agent.payout_holder, agent.iban) != previous_payout_account:
        await queue_payout_account_mail(db_session, agent)
    if update.usage_data_enabled is False:
        await delete_usage_events(db_session, account_id)
    await publish_agent_event(db_session, agent.id, EventType.AGENT_CHANGED, agent.id)
    return agent
