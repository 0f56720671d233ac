from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.agents.service import get_agent
from doorfolio.assignments.queries import SELECT_ASSIGNMENTS
from doorfolio.auth.sessions import Caller
from doorfolio.clock import get_current_time
from doorfolio.models.access_code import AccessCode
from doorfolio.models.account import Account, AccountSession
from doorfolio.models.agent import AgentStatus
from doorfolio.models.assignment import Assignment
from doorfolio.models.notification import Notification
from doorfolio.models.payout import PayoutLine
from doorfolio.models.telemetry import Diagnostic, UsageEvent
from doorfolio.models.training import TrainingProgress
from doorfolio.models.visit import Visit
from doorfolio.privacy.schemas import AccountExport


def build_account_statements(account_id: UUID) -> dict[str, Select[Any]]:
    return {
        "sessions": select(AccountSession)
        .filter_by(account_id=account_id)
        .order_by(AccountSession.created_at),
        "diagnostics": select(Diagnostic).filter_by(account_id=account_id).order_by(Diagnostic.created_at),
        "usage_events": select(UsageEvent).filter_by(account_id=account_id).order_by(UsageEvent.occurred_at),
    }


def build_agent_statements(agent_id: UUID) -> dict[str, Select[Any]]:
    return {
        "training_progress": select(TrainingProgress).filter_by(agent_id=agent_id),
        "assignments": SELECT_ASSIGNMENTS.where(Assignment.agent_id == agent_id).order_by(
            Assignment.reserved_at
        ),
        "visits": select(Visit).filter_by(agent_id=agent_id).order_by(Visit.start),
        "access_log": select(AccessCode).filter_by(agent_id=agent_id).order_by(AccessCode.created_at),
        "payout_lines": select(PayoutLine).filter_by(agent_id=agent_id).order_by(PayoutLine.due_date),
        "notifications": select(Notification).filter_by(agent_id=agent_id).order_by(Notification.created_at),
    }


async def export_account(db_session: AsyncSession, caller: Caller) -> AccountExport:
    sections: dict[str, object] = {
        "exported_at": get_current_time(),
        "account": await db_session.get_one(Account, caller.account_id),
    }
    statements = build_account_statements(caller.account_id)
    if caller.agent is not None:
        sections["agent"] = await get_agent(db_session, caller.agent.id)
        statements |= build_agent_statements(caller.agent.id)
    for section_name, statement in statements.items():
        sections[section_name] = (await db_session.scalars(statement)).all()

    export = AccountExport.model_validate(sections)
    # Prospects' details are other people's data, to which a suspension ends the agent's access.
    if caller.agent is not None and caller.agent.status is not AgentStatus.ACTIVE:
        for visit in export.visits:
            visit.prospect_name = visit.prospect_phone = visit.notes = None
    return export
