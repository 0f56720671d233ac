import json
from dataclasses import dataclass, field

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.local_time import build_timestamp, get_date_from_today
from dev.seed.paths import LOGINS_PATH
from doorfolio.auth.hashing import hash_password
from doorfolio.models.account import Account
from doorfolio.models.agent import Agent, AgentStatus, AgentStatusChange

PARTNER_EMAIL = "partner@doorfolio.example"


@dataclass(frozen=True)
class AgentProfile:
    phone: str
    experience_years: int
    # Each status that the agent has had, oldest first, with its day relative to today.
    status_day_offsets: dict[str, int]
    optional_columns: dict[str, str] = field(default_factory=dict)


PROFILES_BY_EMAIL = {
    PARTNER_EMAIL: AgentProfile(
        phone="+358507654321",
        experience_years=7,
        status_day_offsets={"applied": -494, "evaluating": -491, "training": -486, "active": -480},
        optional_columns={
            "licence_no": "LVV-20418",
            "public_email": "aino.korhonen@doorfolio.example",
            "payout_holder": "Aino Korhonen",
            "iban": "FI2112345600000785",
        },
    ),
    "new-partner@doorfolio.example": AgentProfile(
        phone="+358507654322",
        experience_years=3,
        status_day_offsets={"applied": -16, "evaluating": -13, "training": -8, "active": -1},
    ),
    "applied@doorfolio.example": AgentProfile(
        phone="+358507654323", experience_years=1, status_day_offsets={"applied": -1}
    ),
    "evaluating@doorfolio.example": AgentProfile(
        phone="+358507654324", experience_years=12, status_day_offsets={"applied": -5, "evaluating": -2}
    ),
    "training@doorfolio.example": AgentProfile(
        phone="+358507654325",
        experience_years=4,
        status_day_offsets={"applied": -11, "evaluating": -8, "training": -4},
        optional_columns={"licence_no": "LVV-23077"},
    ),
    "suspended@doorfolio.example": AgentProfile(
        phone="+358507654326",
        experience_years=9,
        status_day_offsets={
            "applied": -95,
            "evaluating": -92,
            "training": -85,
            "active": -78,
            "suspended": -3,
        },
    ),
    "rejected@doorfolio.example": AgentProfile(
        phone="+358507654327",
        experience_years=0,
        status_day_offsets={"applied": -20, "evaluating": -17, "rejected": -12},
        optional_columns={
            "rejection_reason": "We currently need partners with at least one year of rental experience."
        },
    ),
}


async def seed_agents(db_session: AsyncSession) -> dict[str, Agent]:
    """Create an account and an agent for each development login, and return the agents by email."""
    logins = json.loads(LOGINS_PATH.read_bytes())
    # Hashing is slow by design, so logins that share a password share its hash.
    passwords = {login["password"] for login in logins}
    password_hashes = {password: await hash_password(password) for password in passwords}

    agents_by_email = {
        login["email"]: build_agent(login["email"], login["fullName"], password_hashes[login["password"]])
        for login in logins
    }
    db_session.add_all(agents_by_email.values())
    await db_session.flush()
    return agents_by_email


def build_agent(email: str, full_name: str, password_hash: str) -> Agent:
    profile = PROFILES_BY_EMAIL[email]
    status_history = [
        AgentStatusChange(status=AgentStatus(status), changed_at=build_timestamp(get_date_from_today(offset)))
        for status, offset in profile.status_day_offsets.items()
    ]
    registered_at = status_history[0].changed_at
    agent = Agent(
        account=Account(email=email, password_hash=password_hash, created_at=registered_at),
        full_name=full_name,
        phone=profile.phone,
        city="Helsinki",
        experience_years=profile.experience_years,
        status=status_history[-1].status,
        status_history=status_history,
        created_at=registered_at,
        **profile.optional_columns,
    )
    if activation_offset := profile.status_day_offsets.get("active"):
        agent.activation_requested_at = build_timestamp(get_date_from_today(activation_offset - 1))
    return agent
