from typing import Annotated, Literal

from pydantic import Field
from typing_extensions import TypedDict

from tallywave import limits
from tallywave.row_sets.schemas import Column, Columns
from tallywave.schemas import StoredText
from tallywave.sync.schemas import ChangeBody, EpochMilliseconds, ReadEpc

NoteReason = Literal["sold", "repair", "loan", "other", "notStock"]
NoteText = Annotated[StoredText, Field(max_length=limits.MAX_NOTE_LENGTH)]


class Note(TypedDict):
    reason: NoteReason
    text: NoteText | None
    notedAt: EpochMilliseconds


class NoteColumns(Columns):
    epc: Column[ReadEpc]
    note: Column[Note | None] | None = None


class NoteSaveBody(ChangeBody):
    """Sets the note of each tag, or removes it if it is `null`. The later `changedAt` wins.

    With a `changedAt` of `null`, the rows are notes that a phone has ended. Each is removed only if
    it is still the tag's note.
    """

    columns: NoteColumns
    changed_at: EpochMilliseconds | None
    device_time: EpochMilliseconds
