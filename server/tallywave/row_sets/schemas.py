from typing import Annotated, TypeVar

from pydantic import Field

from tallywave import limits
from tallywave.schemas import ApiModel

MAX_CHUNK_ROW_COUNT = 4000
MAX_CHUNK_BYTES = 512 * 1024  # About 4 s at 1 Mbit/s.

RowT = TypeVar("RowT")

ChunkRows = Annotated[
    list[RowT], Field(min_length=1, max_length=MAX_CHUNK_ROW_COUNT, fail_fast=True)
]


class UploadState(ApiModel):
    """Upload the chunks from `nextChunkIndex` on, then repeat the request. `null` means done."""

    next_chunk_index: int | None


UPLOAD_DONE = UploadState(next_chunk_index=None)

RowOffset = Annotated[int, Field(ge=0, le=limits.MAX_RESULT_COUNT)]
