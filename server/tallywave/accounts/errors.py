from tallywave.errors import ApiError


class TokenInvalidError(ApiError):
    """The bearer token is missing, malformed, expired or revoked (or: `account_deleted`)."""

    status_code = 401
    code = "token_invalid"

    def __init__(self) -> None:
        super().__init__(headers={"WWW-Authenticate": "Bearer"})


class AccountDeletedError(TokenInvalidError):
    """The account of the bearer token was deleted. The client erases its copy of the data."""

    code = "account_deleted"


class EmailInvalidError(ApiError):
    """The email is not a deliverable address."""

    status_code = 400
    code = "email_invalid"


class CredentialsInvalidError(ApiError):
    """No account has this email and password."""

    # Not 401, which makes the app discard its token.
    status_code = 403
    code = "credentials_invalid"


class EmailTakenError(ApiError):
    """An account with this email already exists."""

    status_code = 409
    code = "email_taken"
