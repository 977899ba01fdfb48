from enum import StrEnum, auto


class Store(StrEnum):
    GOOGLE = auto()
    APPLE = auto()


class Plan(StrEnum):
    MONTHLY = auto()
    YEARLY = auto()


class PurchaseState(StrEnum):
    """The states of both stores, reduced to the differences that matter here."""

    PENDING = auto()  # The first payment has not been made.
    ACTIVE = auto()
    GRACE_PERIOD = auto()  # A renewal failed, and the store still grants access.
    SUSPENDED = auto()  # Paused, on hold or in billing retry: billing can resume.
    ENDED = auto()  # Expired, revoked or never paid.
    REPLACED = auto()  # A later purchase token superseded it. This state is final.


ENTITLED_STATES = frozenset({PurchaseState.ACTIVE, PurchaseState.GRACE_PERIOD})


class SubscriptionStatus(StrEnum):
    NONE = auto()
    ACTIVE = auto()
    PENDING = auto()
    EXPIRED = auto()


class RenewalState(StrEnum):
    RENEWING = auto()
    CANCELLED = auto()
    GRACE_PERIOD = auto()
    SUSPENDED = auto()
