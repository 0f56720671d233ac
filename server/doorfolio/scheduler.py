"""Periodic jobs. Every worker runs every job, so each must be idempotent and safe to run concurrently."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from doorfolio.access_codes.lock_sync import retry_lock_syncs
from doorfolio.access_codes.revocation import revoke_abandoned_codes, revoke_expired_codes
from doorfolio.auth.rate_limits import delete_expired_rate_limit_counters
from doorfolio.auth.sessions import delete_expired_sessions
from doorfolio.clock import get_current_time
from doorfolio.mail.service import delete_expired_mail, send_queued_mail
from doorfolio.notifications.reminders import synchronize_visit_reminders
from doorfolio.notifications.service import delete_expired_notifications
from doorfolio.payouts.generation import generate_due_payout_lines
from doorfolio.security.password_reset import delete_expired_reset_codes
from doorfolio.telemetry.service import delete_expired_telemetry


@dataclass(frozen=True)
class PeriodicJob:
    """`function` opens its own database session. It runs at startup and then once per `interval`."""

    function: Callable[[], Awaitable[object]]
    interval: timedelta


JOBS = [
    PeriodicJob(retry_lock_syncs, timedelta(seconds=10)),
    PeriodicJob(revoke_abandoned_codes, timedelta(seconds=10)),
    PeriodicJob(revoke_expired_codes, timedelta(seconds=30)),
    PeriodicJob(delete_expired_rate_limit_counters, timedelta(minutes=10)),
    PeriodicJob(delete_expired_sessions, timedelta(hours=1)),
    PeriodicJob(delete_expired_reset_codes, timedelta(hours=1)),
    PeriodicJob(delete_expired_telemetry, timedelta(hours=1)),
    PeriodicJob(send_queued_mail, timedelta(seconds=10)),
    PeriodicJob(delete_expired_mail, timedelta(hours=1)),
    PeriodicJob(synchronize_visit_reminders, timedelta(seconds=15)),
    PeriodicJob(delete_expired_notifications, timedelta(hours=1)),
    PeriodicJob(generate_due_payout_lines, timedelta(minutes=1)),
]


@asynccontextmanager
async def run_scheduler() -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for job in JOBS:
        scheduler.add_job(
            job.function, "interval", seconds=job.interval.total_seconds(), next_run_time=get_current_time()
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
