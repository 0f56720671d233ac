"""The notifications that the partner's most recent sample records would have caused."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.local_time import build_timestamp
from doorfolio.clock import get_current_time
from doorfolio.models.assignment import Assignment, AssignmentState
from doorfolio.models.notification import Notification, NotificationKind
from doorfolio.models.payout import PayoutKind, PayoutLine
from doorfolio.models.visit import Visit
from doorfolio.notifications.service import NOTIFICATION_RETENTION

TIME_TO_LIST = timedelta(days=3)
TIME_TO_READ = timedelta(days=2)


async def seed_notifications(
    db_session: AsyncSession, assignments: list[Assignment], lines: Sequence[PayoutLine], visits: list[Visit]
) -> None:
    notifications = []
    for assignment in assignments:
        notifications += build_state_notifications(assignment, visits)
        notifications += build_signing_paid_notifications(assignment, lines)

    now = get_current_time()
    for notification in notifications:
        if notification.created_at + TIME_TO_READ <= now:
            notification.read_at = notification.created_at + TIME_TO_READ
        if notification.created_at + NOTIFICATION_RETENTION > now:
            db_session.add(notification)
    await db_session.flush()


def build_state_notifications(assignment: Assignment, visits: list[Visit]) -> list[Notification]:
    if assignment.ended_at is not None:
        return [build_notification(assignment, NotificationKind.ASSIGNMENT_ENDED, assignment.ended_at)]
    if assignment.state is AssignmentState.MARKETING:
        listed_at = assignment.reserved_at + TIME_TO_LIST
        return [build_notification(assignment, NotificationKind.ASSIGNMENT_MARKETING, listed_at)]
    if assignment.lease is None:
        return []

    leased_at = min(build_timestamp(assignment.lease.signed_date), get_current_time())
    notifications = [build_notification(assignment, NotificationKind.ASSIGNMENT_LEASED, leased_at)]
    if names := [visit.prospect_name for visit in visits if visit.property_id == assignment.property_id]:
        notifications.append(
            build_notification(assignment, NotificationKind.VISITS_CANCELLED, leased_at, prospect_names=names)
        )
    return notifications


def build_signing_paid_notifications(
    assignment: Assignment, lines: Sequence[PayoutLine]
) -> list[Notification]:
    return [
        build_notification(
            assignment,
            NotificationKind.PAYOUT_PAID,
            line.paid_at,
            amount=line.amount,
            currency=line.currency,
            period=line.period,
        )
        for line in lines
        if line.assignment_id == assignment.id and line.kind is PayoutKind.SIGNING and line.paid_at
    ]


def build_notification(
    assignment: Assignment, kind: NotificationKind, created_at: datetime, **columns: object
) -> Notification:
    return Notification(
        agent_id=assignment.agent_id,
        kind=kind,
        created_at=created_at,
        property_id=assignment.property_id,
        address_line=assignment.property.address_line,
        **columns,
    )
