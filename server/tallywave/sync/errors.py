from tallywave.accounts.errors import TokenInvalidError
from tallywave.errors import ApiError, describe_errors


class RecordNotFoundError(ApiError):
    """The account has no record with this ID."""

    status_code = 404
    code = "record_not_found"


class UploadConflictError(ApiError):
    """The request does not continue the upload or revision that the server holds."""

    status_code = 409
    code = "upload_conflict"


class CheckpointUnknownError(ApiError):
    """X-Checkpoint is from a history that the server no longer has. The phone must reconcile."""

    status_code = 412
    code = "checkpoint_unknown"


class QuotaExceededError(ApiError):
    """The account has reached its storage quota. Deleting records makes room."""

    status_code = 403
    code = "quota_exceeded"


class ProtocolUnsupportedError(ApiError):
    """X-Protocol-Version is not the version of this server."""

    status_code = 400
    code = "protocol_unsupported"


SYNC_ERRORS = describe_errors(TokenInvalidError, ProtocolUnsupportedError, CheckpointUnknownError)
RECORD_ERRORS = SYNC_ERRORS | describe_errors(RecordNotFoundError)
QUOTA_ERRORS = describe_errors(QuotaExceededError)
UPLOAD_ERRORS = QUOTA_ERRORS | describe_errors(UploadConflictError)
