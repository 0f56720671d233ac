"""The development data set. Every date in it is relative to the current time."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.agents import PARTNER_EMAIL, seed_agents
from dev.seed.assignments import seed_assignments
from dev.seed.notifications import seed_notifications
from dev.seed.payouts import advance_payout_statuses
from dev.seed.properties import seed_properties
from dev.seed.training import seed_training
from dev.seed.visits import seed_visits
from doorfolio.models.account import Account


async def seed_if_empty(db_session: AsyncSession) -> bool:
    """Insert the sample data unless the database has an account. Return whether it was inserted."""
    if await db_session.scalar(select(Account.id).limit(1)) is not None:
        return False

    agents_by_email = await seed_agents(db_session)
    await seed_training(db_session, agents_by_email.values())

    partner = agents_by_email[PARTNER_EMAIL]
    properties_by_address = await seed_properties(db_session)
    assignments = await seed_assignments(db_session, partner, properties_by_address)
    payout_lines = await advance_payout_statuses(db_session, partner)
    visits = await seed_visits(db_session, partner, properties_by_address)
    await seed_notifications(db_session, assignments, payout_lines, visits)
    return True
