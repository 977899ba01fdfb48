from typing import Annotated, Literal

from pydantic import Field

from tallywave import limits
from tallywave.row_sets.schemas import ChunkRows
from tallywave.schemas import StoredText
from tallywave.sync.schemas import ChangeBody, EpochMilliseconds, ReadEpc

NoteReason = Literal["sold", "repair", "loan", "other", "notStock"]
NoteText = Annotated[StoredText, Field(max_length=limits.MAX_NOTE_LENGTH)]
NoteRow = (
    tuple[ReadEpc, NoteReason, NoteText | None, EpochMilliseconds]
    | tuple[ReadEpc, None, None, None]
)


class NoteSaveBody(ChangeBody):
    """A row is [epc, reason, text, notedAt], and three nulls remove the tag's note.

    The change with the later `changedAt` wins. With `null` the request changes nothing, and the
    change feed delivers the server's notes of these tags again.
    """

    rows: ChunkRows[NoteRow]
    changed_at: EpochMilliseconds | None
    device_time: EpochMilliseconds
