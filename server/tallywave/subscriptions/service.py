import logging
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from tallywave.accounts.deletions import build_missing_account_error
from tallywave.clock import Clock
from tallywave.database import SessionFactory
from tallywave.jobs.service import Job
from tallywave.subscriptions import grants, purchases
from tallywave.subscriptions.entitlement import compute_entitlement
from tallywave.subscriptions.enums import ENTITLED_STATES, Plan, PurchaseState, Store
from tallywave.subscriptions.errors import (
    PurchaseBoundError,
    PurchaseInvalidError,
    StoreUnavailableError,
)
from tallywave.subscriptions.models import PendingGrant, StorePurchase
from tallywave.subscriptions.schemas import Entitlement
from tallywave.subscriptions.stores.base import StoreClients, VerifiedPurchase

logger = logging.getLogger(__name__)

# Under the poll interval, so that a poll that comes a moment early does not skip its run.
JOB_INTERVAL = timedelta(seconds=50)
# A shutdown waits for the running job. The purchases that are left stay due for the next run.
MAX_VERIFICATION_SECONDS = 20

STORE_ERRORS = (PurchaseInvalidError, StoreUnavailableError)


@contextmanager
def log_store_failure(account_id: UUID) -> Iterator[None]:
    try:
        yield
    except STORE_ERRORS as error:
        logger.warning("Store request failed for account %s: %s", account_id, error)
        raise


@dataclass(frozen=True)
class SubscriptionService:
    """Opens its own short transactions, so that no connection is held while a store answers."""

    session_factory: SessionFactory
    store_clients: StoreClients
    clock: Clock

    def get_entitlement(self, account_id: UUID) -> Entitlement:
        now = self.clock.get_time()
        with self.session_factory() as database:
            # The grant is read first: a payment that commits between the reads deletes it.
            grant = database.get(PendingGrant, account_id)
            paid_purchases = purchases.list_paid_purchases(database, account_id)
            has_pending_payment = grants.has_pending_payment(database, account_id, now)
        entitlement = compute_entitlement(paid_purchases, grant, now)
        entitlement.has_pending_payment = has_pending_payment
        return entitlement

    def submit_purchase(self, account_id: UUID, store: Store, token: str) -> None:
        """Verify `token`. Another account's purchase is recorded for that account, then refused."""
        requested_at = self.clock.get_time()
        with log_store_failure(account_id):
            verified = self.store_clients[store].verify_token(token)
        owner_id = self._record_purchase(verified, account_id, requested_at)
        if owner_id is None:
            with self.session_factory() as database:
                raise build_missing_account_error(database, account_id)
        if owner_id != account_id:
            raise PurchaseBoundError

    def report_pending_purchase(self, account_id: UUID, plan_id: Plan) -> None:
        with self.session_factory.begin() as database:
            if purchases.lock_first_account(database, account_id) is None:
                raise build_missing_account_error(database, account_id)
            grants.start_grant(database, account_id, Store.APPLE, plan_id, self.clock.get_time())

    def verify_open_purchases(self, account_id: UUID) -> None:
        with self.session_factory() as database:
            open_purchases = purchases.list_open_purchases(database, account_id)
        for purchase in open_purchases:
            self._reverify_purchase(purchase)

    def verify_due_purchases(self, account_id: UUID | None = None) -> None:
        """Verify the due purchases of `account_id`, or of all accounts. A failure is retried."""
        deadline = time.monotonic() + MAX_VERIFICATION_SECONDS
        while time.monotonic() < deadline:
            with self.session_factory.begin() as database:
                purchase = purchases.claim_due_purchase(database, self.clock.get_time(), account_id)
            if purchase is None:
                return
            with suppress(StoreUnavailableError):
                self._reverify_purchase(purchase)

    def _reverify_purchase(self, purchase: StorePurchase) -> None:
        requested_at = self.clock.get_time()
        client = self.store_clients[purchase.store]
        try:
            with log_store_failure(purchase.account_id):
                verified = client.fetch_purchase(
                    purchase.external_id, is_sandbox=purchase.is_sandbox
                )
        except PurchaseInvalidError:
            verified = describe_unknown_purchase(purchase, requested_at)
        self._record_purchase(verified, purchase.account_id, requested_at)

    def _record_purchase(
        self, verified: VerifiedPurchase, claimant_id: UUID, requested_at: datetime
    ) -> UUID | None:
        with self.session_factory.begin() as database:
            owner_id = purchases.save_purchase(
                database,
                verified,
                claimant_id,
                requested_at=requested_at,
                now=self.clock.get_time(),
            )
        # After the commit, because the phone does not resubmit an acknowledged purchase. If this
        # fails, the next verification repeats it.
        if owner_id and verified.needs_acknowledgement:
            with suppress(*STORE_ERRORS), log_store_failure(owner_id):
                self.store_clients[verified.store].acknowledge_purchase(verified)
        return owner_id


def describe_unknown_purchase(purchase: StorePurchase, now: datetime) -> VerifiedPurchase:
    """A purchase that its store no longer knows keeps its paid period, and then ends."""
    is_running = purchase.state in ENTITLED_STATES and now < (purchase.period_end or now)
    return VerifiedPurchase(
        store=purchase.store,
        external_id=purchase.external_id,
        state=purchase.state if is_running else PurchaseState.ENDED,
        plan_id=purchase.plan_id,
        period_end=purchase.period_end,
        is_renewing=False,
        is_sandbox=purchase.is_sandbox,
    )


def create_verification_job(store_clients: StoreClients, clock: Clock) -> Job:
    def verify_due_purchases(session_factory: SessionFactory, _now: datetime) -> None:
        SubscriptionService(session_factory, store_clients, clock).verify_due_purchases()

    return Job("purchase_verification", JOB_INTERVAL, verify_due_purchases)
