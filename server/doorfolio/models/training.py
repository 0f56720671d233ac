from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import Base, CreationTime, UuidPrimaryKey


class TrainingModule(Base):
    __tablename__ = "training_modules"

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    order: Mapped[int]
    body_markdown: Mapped[str]


class TrainingProgress(Base):
    __tablename__ = "training_progress"

    agent_id: Mapped[UUID] = mapped_column(ForeignKey("agents.id", ondelete="CASCADE"), primary_key=True)
    module_id: Mapped[UUID] = mapped_column(
        ForeignKey("training_modules.id", ondelete="CASCADE"), primary_key=True
    )
    completed_at: Mapped[CreationTime]
