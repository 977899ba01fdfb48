from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Enum, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallywave.database import Base
from tallywave.subscriptions.enums import Plan, PurchaseState, Store


def build_enum_type(enum_class: type[StrEnum], constraint_name: str) -> Enum:
    """Return a text type with a CHECK constraint, which is easier to migrate than a native enum."""
    return Enum(
        enum_class,
        name=constraint_name,
        native_enum=False,
        create_constraint=True,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class StorePurchase(Base):
    """A store's last answer about one subscription. The fields mirror `VerifiedPurchase`."""

    __tablename__ = "store_purchases"

    store: Mapped[Store] = mapped_column(build_enum_type(Store, "store"), primary_key=True)
    external_id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    state: Mapped[PurchaseState] = mapped_column(build_enum_type(PurchaseState, "state"))
    plan_id: Mapped[Plan] = mapped_column(build_enum_type(Plan, "plan_id"))
    next_plan_id: Mapped[Plan | None] = mapped_column(build_enum_type(Plan, "next_plan_id"))
    period_end: Mapped[datetime | None]
    is_renewing: Mapped[bool]
    is_sandbox: Mapped[bool]
    verified_at: Mapped[datetime]
    # Null once the purchase can no longer change.
    next_verification_at: Mapped[datetime | None] = mapped_column(index=True)


class PendingGrant(Base):
    """The access given for a pending payment. While the row exists, no other grant is made."""

    __tablename__ = "pending_grants"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    store: Mapped[Store] = mapped_column(build_enum_type(Store, "store"))
    plan_id: Mapped[Plan] = mapped_column(build_enum_type(Plan, "plan_id"))
    access_until: Mapped[datetime]
    # Set while a cancelled payment has interrupted the grant.
    unused_duration: Mapped[timedelta | None]
    # When a pending payment was last seen.
    reported_at: Mapped[datetime]
