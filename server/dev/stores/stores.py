"""Both fake stores: what a phone buys in them, and the real clients that verify it."""

from uuid import UUID

from dev.stores.api import ResponseOverride
from dev.stores.apple import FakeAppleApi
from dev.stores.google import FakeGoogleApi
from dev.stores.ledger import FakePurchase, FakeState, PurchaseLedger
from tallywave.clock import Clock
from tallywave.subscriptions.enums import Plan, Store
from tallywave.subscriptions.stores.base import StoreClients


class FakeStores:
    def __init__(self, clock: Clock) -> None:
        self.ledger = PurchaseLedger(clock)
        self.google = FakeGoogleApi(self.ledger)
        self.apple = FakeAppleApi(self.ledger)
        self.clients: StoreClients = {
            Store.GOOGLE: self.google.create_client(),
            Store.APPLE: self.apple.create_client(),
        }

    def create_purchase(
        self,
        account_id: UUID | None,
        *,
        store: Store = Store.GOOGLE,
        plan_id: Plan = Plan.MONTHLY,
        is_pending: bool = False,
        customer_id: str | None = None,
        replaced_id: str | None = None,
    ) -> FakePurchase:
        replaced = self.ledger.find_purchase(replaced_id or "")
        if replaced and store is Store.APPLE:
            # Within a subscription group, a change of duration takes effect at the next renewal.
            replaced.next_plan_id = plan_id
            replaced.state = FakeState.ACTIVE
            return replaced

        purchase = self.ledger.add_purchase(
            FakePurchase(
                store=store,
                plan_id=plan_id,
                account_id=account_id,
                customer_id=customer_id,
                replaced_id=replaced_id,
            )
        )
        if not is_pending:
            self.ledger.change_state(purchase, FakeState.ACTIVE)
        return purchase

    def override_verification(self, override: ResponseOverride | None) -> None:
        self.google.verify_override = self.apple.verify_override = override

    def get_token(self, purchase: FakePurchase) -> str:
        """Return the proof of `purchase` that its store gives to the phone."""
        is_apple = purchase.store is Store.APPLE
        return self.apple.sign_transaction(purchase) if is_apple else purchase.id
