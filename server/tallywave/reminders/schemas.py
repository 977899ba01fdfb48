import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from tallywave.schemas import ApiModel
from tallywave.sync.schemas import EditBody, EpochMilliseconds, Filter


class ReminderFields(ApiModel):
    """`date` and `time` are local to each phone. Weekday 0 is Sunday."""

    list_id: UUID
    filter: Filter
    repeat: Literal["once", "daily", "weekly"]
    date: datetime.date | None
    weekdays: list[Annotated[int, Field(ge=0, le=6)]] = Field(max_length=7)
    time: str = Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")
    enabled: bool
    scheduled_at: EpochMilliseconds

    @model_validator(mode="after")
    def validate_schedule(self) -> Self:
        if self.repeat == "once" and self.date is None:
            raise ValueError("date is required when repeat is 'once'")
        if self.repeat == "weekly" and not self.weekdays:
            raise ValueError("weekdays must not be empty when repeat is 'weekly'")
        return self


class ReminderRecord(ReminderFields):
    id: UUID
    edit_times: dict[str, int]


class ReminderSaveBody(EditBody[Literal["list", "repeat", "time", "enabled", "scheduledAt"]]):
    reminder: ReminderFields
