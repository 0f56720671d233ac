from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.mail.notices import queue_notice
from doorfolio.models.agent import Agent, AgentStatus

STATUS_MESSAGES = {
    AgentStatus.APPLIED: (
        "We received your application",
        "Thank you for applying to become a Doorfolio partner. We will email you at each step, "
        "and you can follow your application in the app.",
    ),
    AgentStatus.EVALUATING: (
        "We are reviewing your application",
        "Our team has started evaluating your application. You don't need to do anything for now.",
    ),
    AgentStatus.TRAINING: (
        "Your partner training is ready",
        "You passed the evaluation. Open the app and complete the training modules to become a partner.",
    ),
    AgentStatus.ACTIVE: (
        "Your partner account is active",
        "You can now reserve properties, book visits and open doors with the app.",
    ),
    AgentStatus.SUSPENDED: (
        "Your partner account is suspended",
        "You can't reserve properties or run visits, and your access codes have been withdrawn. "
        "Please contact operations.",
    ),
    AgentStatus.REJECTED: (
        "Your application was not accepted",
        "Thank you for your interest in Doorfolio. We can't offer you a partnership at this time.",
    ),
}


async def queue_status_mail(db_session: AsyncSession, agent: Agent) -> None:
    subject, message = STATUS_MESSAGES[agent.status]
    if agent.rejection_reason is not None:
        message += f"\n\nReason: {agent.rejection_reason}"
    await queue_notice(db_session, agent.email, subject, f"Hello {agent.full_name},", message)


async def queue_payout_account_mail(db_session: AsyncSession, agent: Agent) -> None:
    masked_iban = f"ending in {agent.iban[-4:]}" if agent.iban else "none"
    await queue_notice(
        db_session,
        agent.email,
        "Your payout account was changed",
        f"Hello {agent.full_name},",
        "The account that receives your Doorfolio payouts was just changed.",
        f"Account holder: {agent.payout_holder or 'none'}\nIBAN: {masked_iban}",
        "If this wasn't you, reset your password and contact operations right away.",
    )
