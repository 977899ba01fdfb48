from tallywave.errors import ApiError


class TokenInvalidError(ApiError):
    """The bearer token is missing, malformed, expired or revoked."""

    status_code = 401
    code = "token_invalid"

    def __init__(self) -> None:
        super().__init__(headers={"WWW-Authenticate": "Bearer"})


class CredentialsInvalidError(ApiError):
    """No account has this email and password."""

    # Not 401, which makes the app discard its token.
    status_code = 403
    code = "credentials_invalid"


class EmailTakenError(ApiError):
    """An account with this email already exists."""

    status_code = 409
    code = "email_taken"
