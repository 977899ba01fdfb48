from datetime import datetime
from typing import Annotated

from pydantic import ConfigDict, Field, PlainSerializer

from tallywave.schemas import ApiModel
from tallywave.subscriptions.enums import Plan, RenewalState, Store, SubscriptionStatus
from tallywave.sync.device_clock import convert_to_milliseconds

# A signed transaction contains three certificates, and has about 6,000 characters.
MAX_TOKEN_LENGTH = 16_384

ResponseTime = Annotated[datetime, PlainSerializer(convert_to_milliseconds)]


class Entitlement(ApiModel):
    """What an account may use at `serverTime`. Times are milliseconds since the epoch."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    status: SubscriptionStatus
    server_time: ResponseTime
    store: Store | None = None
    plan_id: Plan | None = None
    next_plan_id: Plan | None = Field(
        default=None, description="Replaces `planId` at the next renewal."
    )
    period_end: ResponseTime | None = Field(
        default=None, description="Null if the plan has not been paid for."
    )
    access_until: ResponseTime | None = Field(
        default=None, description="The app allows scanning until then, also offline."
    )
    renewal_state: RenewalState | None = None
    has_pending_payment: bool = Field(
        default=False, description="Also true past the 72 hours, and during a plan change."
    )


class PurchaseSubmission(ApiModel):
    store: Store
    token: str = Field(
        description="Google's purchase token or Apple's signed transaction.",
        max_length=MAX_TOKEN_LENGTH,
        pattern=r"^[!-~]+$",
    )


class PendingPurchaseReport(ApiModel):
    plan_id: Plan
