from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tallywave.database import Base


class JobRun(Base):
    """The latest start of a periodic job by any worker."""

    __tablename__ = "job_runs"

    name: Mapped[str] = mapped_column(primary_key=True)
    started_at: Mapped[datetime]
