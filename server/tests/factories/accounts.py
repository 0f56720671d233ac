from datetime import UTC, datetime
from uuid import uuid4

from passlib.hash import argon2

from doorfolio.auth import api_keys
from doorfolio.auth.tokens import encode_token
from doorfolio.database import open_db_session
from doorfolio.models.account import Account, AccountSession
from doorfolio.models.agent import Agent, AgentStatus, AgentStatusChange
from tests.factories.rows import insert_row

PASSWORD = "correct horse battery"
LOW_COST_PASSWORD_HASH = argon2.using(rounds=1, memory_cost=8, parallelism=1).hash(PASSWORD)

REGISTRATION = {
    "fullName": "Aino Virtanen",
    "phone": "+358 40 123 4567",
    "city": "Helsinki",
    "experienceYears": 5,
    "consent": True,
}

PAYOUT_ACCOUNT = {"payoutHolder": "Aino Virtanen", "iban": "nl92 test 0000 1234 56"}

# A session last used in the far future stays valid wherever a test moves the clock.
FAR_FUTURE = datetime(2100, 1, 1, tzinfo=UTC)


async def create_account(**overrides):
    defaults = {"email": f"{uuid4().hex}@example.com", "password_hash": LOW_COST_PASSWORD_HASH}
    return await insert_row(Account(**defaults | overrides))


async def create_agent(*, account=None, status=AgentStatus.ACTIVE, **overrides):
    defaults = {
        "account": account or await create_account(),
        "full_name": "Aino Virtanen",
        "phone": "+358401234567",
        "city": "Helsinki",
        "experience_years": 5,
        "status": AgentStatus(status),
        "status_history": [AgentStatusChange(status=status)],
        "rejection_reason": "No licence" if status == AgentStatus.REJECTED else None,
    }
    return await insert_row(Agent(**defaults | overrides))


async def create_session(account_id, **overrides):
    return await insert_row(
        AccountSession(**{"account_id": account_id, "last_used_at": FAR_FUTURE} | overrides)
    )


async def create_token(account_id, **overrides):
    return encode_token((await create_session(account_id, **overrides)).id)


async def create_api_key(name="back-office"):
    async with open_db_session() as db_session:
        return await api_keys.create_api_key(db_session, name)


def build_auth_headers(token):
    return {"Authorization": f"Bearer {token}"}


async def create_auth_headers(agent):
    """Sign `agent` in on a new device."""
    return build_auth_headers(await create_token(agent.account_id))
