"""Keeps a slow store from outlasting the app's timeout or taking every request thread."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from threading import BoundedSemaphore
from typing import TypeVar

from tallywave.subscriptions.errors import StoreUnavailableError
from tallywave.subscriptions.stores.base import StoreClient, VerifiedPurchase

# A purchase takes up to two calls, and the app waits 15 s. Apple's library has a fixed 30 s.
CALL_TIMEOUT_SECONDS = 6
# Per store. Each call blocks one of the 40 threads on which FastAPI runs every route.
MAX_CONCURRENT_CALLS = 10

ResultT = TypeVar("ResultT")


class BoundedStoreClient:
    """A `StoreClient` that raises `StoreUnavailableError` past either limit."""

    def __init__(self, client: StoreClient) -> None:
        self._client = client
        self._executor = ThreadPoolExecutor(MAX_CONCURRENT_CALLS)
        self._semaphore = BoundedSemaphore(MAX_CONCURRENT_CALLS)

    def verify_token(self, token: str) -> VerifiedPurchase:
        return self._run_call(lambda: self._client.verify_token(token))

    def fetch_purchase(self, external_id: str, *, is_sandbox: bool) -> VerifiedPurchase:
        return self._run_call(
            lambda: self._client.fetch_purchase(external_id, is_sandbox=is_sandbox)
        )

    def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        self._run_call(lambda: self._client.acknowledge_purchase(purchase))

    def _run_call(self, call: Callable[[], ResultT]) -> ResultT:
        if not self._semaphore.acquire(blocking=False):
            raise StoreUnavailableError(f"The store has {MAX_CONCURRENT_CALLS} unanswered calls")
        future = self._executor.submit(call)
        # A call that has timed out counts until its thread is free again.
        future.add_done_callback(lambda _: self._semaphore.release())
        try:
            return future.result(CALL_TIMEOUT_SECONDS)
        except TimeoutError as error:
            message = f"The store did not answer within {CALL_TIMEOUT_SECONDS} seconds"
            raise StoreUnavailableError(message) from error
