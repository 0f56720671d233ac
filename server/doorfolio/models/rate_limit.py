from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import Base


class RateLimitCounter(Base):
    """A fixed window of attempts, shared by all workers."""

    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
