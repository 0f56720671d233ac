from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.clock import get_current_time
from doorfolio.errors import InvalidTransitionError, NotFoundError
from doorfolio.events.publisher import EventType, publish_agent_event
from doorfolio.models.notification import Notification, NotificationKind
from doorfolio.models.payout import PayoutLine, PayoutStatus
from doorfolio.notifications.service import create_notification
from doorfolio.payouts.queries import SELECT_LINES_WITH_AGENT

NEXT_STATUSES = {PayoutStatus.PENDING: PayoutStatus.APPROVED, PayoutStatus.APPROVED: PayoutStatus.PAID}
NOTIFICATION_KINDS = {
    PayoutStatus.APPROVED: NotificationKind.PAYOUT_APPROVED,
    PayoutStatus.PAID: NotificationKind.PAYOUT_PAID,
}


async def update_line_status(db_session: AsyncSession, line_id: UUID, status: PayoutStatus) -> PayoutLine:
    line = await db_session.scalar(
        SELECT_LINES_WITH_AGENT.where(PayoutLine.id == line_id).with_for_update(of=PayoutLine, key_share=True)
    )
    if line is None:
        raise NotFoundError(f"payout_line_id={line_id} does not exist")
    if line.status is status:
        return line
    if NEXT_STATUSES.get(line.status) is not status:
        raise InvalidTransitionError(
            f"payout line cannot change from status={line.status} to status={status}"
        )

    line.status = status
    if status is PayoutStatus.PAID:
        line.paid_at = get_current_time()
    await publish_agent_event(db_session, line.agent_id, EventType.PAYOUT_CHANGED, line.id)
    await create_notification(db_session, build_status_notification(line))
    return line


def build_status_notification(line: PayoutLine) -> Notification:
    property_ = line.lease.assignment.property
    return Notification(
        agent_id=line.agent_id,
        kind=NOTIFICATION_KINDS[line.status],
        property_id=property_.id,
        address_line=property_.address_line,
        amount=line.amount,
        currency=line.currency,
        period=line.period,
    )
