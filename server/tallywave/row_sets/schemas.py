from collections.abc import Iterable, Sequence
from typing import Annotated, Any, Self, TypeVar, cast

from pydantic import ConfigDict, Field, model_validator

from tallywave import limits
from tallywave.schemas import ApiModel

ValueT = TypeVar("ValueT")

Column = Annotated[
    list[ValueT], Field(min_length=1, max_length=limits.MAX_CHUNK_ROW_COUNT, fail_fast=True)
]


class Columns(ApiModel):
    """Rows, as the values of each field under its name. An absent field is empty in every row."""

    # An undeclared field would be lost.
    model_config = ConfigDict(extra="forbid")

    @classmethod
    def from_rows(cls, rows: Iterable[Sequence[Any]]) -> Self:
        """Build the columns of stored rows, which have the fields in their declared order."""
        values_by_name: dict[str, Any] = {
            name: list(values)
            for name, values in zip(cls.model_fields, zip(*rows, strict=True), strict=True)
            if any(value is not None for value in values)
        }
        return cast(Self, cls.model_construct(**values_by_name))

    @property
    def values_by_name(self) -> dict[str, list[Any]]:
        return {name: values for name, values in self if values is not None}

    @property
    def row_count(self) -> int:
        return max(map(len, self.values_by_name.values()))

    def list_rows(self) -> list[dict[str, Any]]:
        columns = self.values_by_name
        return [dict(zip(columns, row, strict=True)) for row in zip(*columns.values(), strict=True)]

    @model_validator(mode="after")
    def validate_lengths(self) -> Self:
        if len(set(map(len, self.values_by_name.values()))) > 1:
            raise ValueError("all columns must have the same length")
        return self


class UploadState(ApiModel):
    """Upload the chunks from `nextChunkIndex` on, then repeat the request. `null` means done."""

    next_chunk_index: int | None


UPLOAD_DONE = UploadState(next_chunk_index=None)

RowOffset = Annotated[int, Field(ge=0, le=limits.MAX_RESULT_COUNT)]
