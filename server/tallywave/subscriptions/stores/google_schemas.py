"""The fields of Google's SubscriptionPurchaseV2 that we read. Google can omit any of them."""

from pydantic import AwareDatetime, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class GoogleModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class AccountIdentifiers(GoogleModel):
    obfuscated_external_account_id: str | None = None


class AutoRenewingPlan(GoogleModel):
    auto_renew_enabled: bool = False


class LineItem(GoogleModel):
    product_id: str = ""
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class OutOfAppPurchaseContext(GoogleModel):
    expired_purchase_token: str | None = None
    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class SubscriptionPurchase(GoogleModel):
    subscription_state: str = "SUBSCRIPTION_STATE_UNSPECIFIED"
    acknowledgement_state: str = "ACKNOWLEDGEMENT_STATE_UNSPECIFIED"
    line_items: tuple[LineItem, ...] = ()
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()
    test_purchase: GoogleModel | None = None
