from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from tallywave.accounts.errors import EmailInvalidError
from tallywave.limits import MAX_PASSWORD_LENGTH, MAX_TEXT_LENGTH, MIN_PASSWORD_LENGTH
from tallywave.schemas import ApiModel


def normalize_email(email: str) -> str:
    """Raise an error with its own code, which the app shows under the e-mail field."""
    try:
        return validate_email(email.strip().lower(), check_deliverability=False).normalized
    except EmailNotValidError as error:
        raise EmailInvalidError from error


Email = Annotated[str, Field(max_length=MAX_TEXT_LENGTH), AfterValidator(normalize_email)]
Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]


class SignUpBody(ApiModel):
    email: Email
    password: NewPassword


class SignInBody(ApiModel):
    email: Email
    password: Password


class AccountDeletionBody(ApiModel):
    password: Password


class DeletionStatus(ApiModel):
    is_deleted: bool
    is_lost: bool = Field(description="Neither present nor deleted, as after a restore.")


class Credentials(ApiModel):
    account_id: UUID
    email: str
    token: str
