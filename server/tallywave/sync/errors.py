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


RECORD_ERRORS = describe_errors(TokenInvalidError, RecordNotFoundError)
UPLOAD_ERRORS = describe_errors(UploadConflictError)
