"""Field types and bodies that the synced record types share."""

from typing import Annotated, Generic, Literal, TypeVar
from uuid import UUID

from pydantic import Field, StringConstraints

from tallywave import limits
from tallywave.schemas import ApiModel, StoredText

MAX_INT32 = 2**31 - 1
MAX_SAFE_JAVASCRIPT_INTEGER = 2**53 - 1
# A reader reports any tag, and the air protocol allows 31 words of 4 hexadecimal digits.
MAX_READ_EPC_LENGTH = 128

PartT = TypeVar("PartT", bound=str)

RecordType = Literal["stockList", "scanSession", "reminder"]

EpochMilliseconds = Annotated[int, Field(ge=0, le=MAX_SAFE_JAVASCRIPT_INTEGER)]
OffsetMilliseconds = Annotated[
    int, Field(ge=-MAX_SAFE_JAVASCRIPT_INTEGER, le=MAX_SAFE_JAVASCRIPT_INTEGER)
]
Count = Annotated[int, Field(ge=0, le=MAX_INT32)]
ReadEpc = Annotated[str, StringConstraints(pattern=r"^[0-9A-F]+$", max_length=MAX_READ_EPC_LENGTH)]
CellText = Annotated[StoredText, Field(max_length=limits.MAX_TEXT_LENGTH)]
ListName = Annotated[StoredText, Field(min_length=1, max_length=limits.MAX_LIST_NAME_LENGTH)]
CountedBy = Annotated[StoredText, Field(min_length=1, max_length=limits.MAX_COUNTED_BY_LENGTH)]


class Filter(ApiModel):
    """`null` accepts every value, and an empty string only items that have no value."""

    group: CellText | None
    location: CellText | None


class ClockReading(ApiModel):
    """The phone's time when it sent the request, and the `clockOffsetMs` of its last pull."""

    device_time: EpochMilliseconds
    clock_offset_ms: OffsetMilliseconds = 0


class ChangeBody(ClockReading):
    """A change applies at most once, and never after a higher version with the same ID."""

    change_id: UUID
    change_version: Count


class EditBody(ChangeBody, Generic[PartT]):
    """`editTimes` has the phone's time of each edited part. The later edit of a part wins."""

    edit_times: dict[PartT, OffsetMilliseconds]
