from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from tallywave.database import Base


class Account(Base):
    """Every table of account data references `id` with ON DELETE CASCADE."""

    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # A token is valid only while it carries this value.
    token_version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]


class DeletedAccount(Base):
    """Tells phones to erase their copy. A missing account cannot, since a restore can lose one."""

    __tablename__ = "deleted_accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
