from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tallywave.database import Base


class RateLimitCounter(Base):
    """The attempts in one fixed window. `key` is a keyed hash, so no address is stored."""

    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
