import csv
from datetime import datetime, time, timedelta
from zlib import crc32

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.local_time import build_timestamp, get_date_from_today
from dev.seed.paths import DATA_DIRECTORY
from doorfolio.access_codes.window import ACCESS_MARGIN
from doorfolio.clock import get_current_time
from doorfolio.models.agent import Agent
from doorfolio.models.property import Property
from doorfolio.models.visit import Visit, VisitOutcome, VisitStatus

NEXT_VISIT_ADDRESS_LINE = "Lönnrotinkatu 5 B 7"
NEXT_VISIT_PROSPECT_NAME = "Matias Lindqvist"
WALKING_TIME = timedelta(minutes=15)


async def seed_visits(
    db_session: AsyncSession, partner: Agent, properties_by_address: dict[str, Property]
) -> list[Visit]:
    """Create a visit whose code window is open, and each visit of visits.csv that leaves time for it."""
    now = get_current_time()
    next_visit = build_next_visit(partner, properties_by_address[NEXT_VISIT_ADDRESS_LINE], now)
    visits = [next_visit]
    for row in read_visit_rows():
        visit = build_listed_visit(partner, properties_by_address[row["address_line"]], row, now)
        if compute_end(visit) <= now or visit.start >= compute_end(next_visit) + WALKING_TIME:
            visits.append(visit)
    db_session.add_all(visits)
    await db_session.flush()
    return visits


def read_visit_rows() -> list[dict[str, str]]:
    with (DATA_DIRECTORY / "visits.csv").open(encoding="utf-8", newline="") as data_file:
        return list(csv.DictReader(data_file))


def build_next_visit(partner: Agent, property_: Property, now: datetime) -> Visit:
    rounded_now = now.replace(minute=now.minute // 5 * 5, second=0, microsecond=0)
    return Visit(
        agent_id=partner.id,
        property_id=property_.id,
        start=rounded_now + ACCESS_MARGIN,
        duration_min=30,
        prospect_name=NEXT_VISIT_PROSPECT_NAME,
        prospect_phone=build_phone(NEXT_VISIT_PROSPECT_NAME),
        notes="Moving from Turku next month. Asked about bike storage.",
    )


def build_listed_visit(partner: Agent, property_: Property, row: dict[str, str], now: datetime) -> Visit:
    day = get_date_from_today(int(row["day_offset"]))
    visit = Visit(
        agent_id=partner.id,
        property_id=property_.id,
        start=build_timestamp(day, time.fromisoformat(row["local_time"])),
        duration_min=int(row["duration_min"]),
        prospect_name=row["prospect_name"],
        prospect_phone=build_phone(row["prospect_name"]),
        notes=row["notes"] or None,
    )
    final_status = VisitStatus(row["final_status"])
    if compute_end(visit) <= now or final_status is VisitStatus.CANCELLED:
        visit.status = final_status
        visit.outcome = VisitOutcome(row["outcome"]) if row["outcome"] else None
    return visit


def compute_end(visit: Visit) -> datetime:
    """Return the value of `visit.end`, which the database generates only on insert."""
    return visit.start + timedelta(minutes=visit.duration_min)


def build_phone(prospect_name: str) -> str:
    """Return a valid Finnish number that is the same on every visit of `prospect_name`."""
    return f"+358412345{crc32(prospect_name.encode()) % 1000:03}"
