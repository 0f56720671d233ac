from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.local_time import build_timestamp
from doorfolio.clock import get_current_time
from doorfolio.models.agent import Agent
from doorfolio.models.payout import PayoutLine, PayoutStatus
from doorfolio.payouts.schedule import add_months

TIME_TO_APPROVE = timedelta(days=5)
PAYMENT_DAY = 5


async def advance_payout_statuses(db_session: AsyncSession, partner: Agent) -> Sequence[PayoutLine]:
    """Act as operations: approve each line after TIME_TO_APPROVE, and pay it in the following month."""
    now = get_current_time()
    lines = (await db_session.scalars(select(PayoutLine).where(PayoutLine.agent_id == partner.id))).all()
    for line in lines:
        payment_time = build_timestamp(add_months(line.due_date.replace(day=PAYMENT_DAY), 1))
        if payment_time <= now:
            line.status = PayoutStatus.PAID
            line.paid_at = payment_time
        elif build_timestamp(line.due_date + TIME_TO_APPROVE) <= now:
            line.status = PayoutStatus.APPROVED
    return lines
