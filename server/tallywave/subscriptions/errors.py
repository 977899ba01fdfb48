from tallywave.errors import ApiError


class PurchaseInvalidError(ApiError):
    """The store does not know the token as a subscription to this app."""

    status_code = 400
    code = "purchase_invalid"


class PurchaseBoundError(ApiError):
    """The purchase is bound to another account."""

    status_code = 409
    code = "purchase_bound_to_other_account"


class StoreUnavailableError(ApiError):
    """The store gave no usable answer. It is safe to retry."""

    # Also for a store's 401, which would make the app discard its own token.
    status_code = 502
    code = "store_failed"
