from typing import Annotated, Literal, NotRequired

from pydantic import Field
from typing_extensions import TypedDict

from tallywave import limits
from tallywave.row_sets.schemas import Column, Columns, OptionalColumn
from tallywave.schemas import StoredText
from tallywave.sync.schemas import (
    ChangeBody,
    CountedBy,
    EpochMilliseconds,
    OffsetMilliseconds,
    ReadEpc,
)

NoteReason = Literal["sold", "repair", "loan", "other", "notStock"]
NoteText = Annotated[StoredText, Field(max_length=limits.MAX_NOTE_LENGTH)]


class Note(TypedDict):
    reason: NoteReason
    text: NoteText | None
    notedAt: EpochMilliseconds
    notedBy: NotRequired[CountedBy]


class NoteColumns(Columns):
    epc: Column[ReadEpc]
    note: OptionalColumn[Note] = None
    changed_at: OptionalColumn[EpochMilliseconds] = None


class NoteSaveBody(ChangeBody):
    """Sets the note of each tag, or removes it if it is `null`. The later change wins.

    `changedAt` is the phone's time of a user's edit. If it is `null`, each row is in server time
    and has its own `changedAt`, and at an equal time only a removal wins. A phone ends a note, or
    uploads one again, that way.
    """

    columns: NoteColumns
    changed_at: OffsetMilliseconds | None
