from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from tallywave.limits import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from tallywave.schemas import ApiModel

# EmailStr removes surrounding spaces.
Email = Annotated[EmailStr, AfterValidator(lambda email: email.lower())]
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


class Credentials(ApiModel):
    account_id: UUID
    email: str
    token: str
