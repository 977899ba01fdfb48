from uuid import UUID

from pydantic import Field

from tallywave.accounts.schemas import Email, NewPassword
from tallywave.limits import RESET_CODE_LENGTH
from tallywave.schemas import ApiModel, Language


class ResetRequestBody(ApiModel):
    email: Email
    language: Language = "en"


class PendingReset(ApiModel):
    request_id: UUID
    expires_in_seconds: int


class ResetCodeBody(ApiModel):
    request_id: UUID
    code: str = Field(pattern=f"^[0-9]{{{RESET_CODE_LENGTH}}}$")


class ResetConfirmationBody(ResetCodeBody):
    password: NewPassword
