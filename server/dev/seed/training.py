from collections.abc import Iterable
from datetime import timedelta
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.paths import DATA_DIRECTORY
from doorfolio.models.agent import Agent, AgentStatus
from doorfolio.models.training import TrainingModule, TrainingProgress

TRAINEE_COMPLETED_COUNT = 2


async def seed_training(db_session: AsyncSession, agents: Iterable[Agent]) -> None:
    lesson_paths = sorted(DATA_DIRECTORY.glob("lessons/*.md"))
    modules = [read_module(path, order) for order, path in enumerate(lesson_paths, start=1)]
    db_session.add_all(modules)
    await db_session.flush()
    for agent in agents:
        db_session.add_all(build_progress(agent, modules))


def read_module(lesson_path: Path, order: int) -> TrainingModule:
    heading, body = lesson_path.read_text(encoding="utf-8").split("\n\n", maxsplit=1)
    return TrainingModule(title=heading.removeprefix("# "), order=order, body_markdown=body)


def build_progress(agent: Agent, modules: list[TrainingModule]) -> list[TrainingProgress]:
    """Complete one module per day from the start of the agent's training."""
    times_by_status = {change.status: change.changed_at for change in agent.status_history}
    if AgentStatus.TRAINING not in times_by_status:
        return []
    completed_modules = modules[:TRAINEE_COMPLETED_COUNT] if agent.status is AgentStatus.TRAINING else modules
    return [
        TrainingProgress(
            agent_id=agent.id,
            module_id=module.id,
            completed_at=times_by_status[AgentStatus.TRAINING] + timedelta(days=module.order),
        )
        for module in completed_modules
    ]
