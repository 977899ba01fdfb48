from typing import Annotated, Any, Self, TypeVar

from pydantic import ConfigDict, Field, model_validator

from tallywave import limits
from tallywave.schemas import ApiModel

ValueT = TypeVar("ValueT")

Column = Annotated[
    list[ValueT], Field(min_length=1, max_length=limits.MAX_CHUNK_ROW_COUNT, fail_fast=True)
]
OptionalColumn = Column[ValueT | None] | None
ValuesByName = dict[str, list[Any]]

RowOffset = Annotated[int, Field(ge=0, le=limits.MAX_RESULT_COUNT)]
RowLimit = Annotated[int, Field(ge=1, le=limits.MAX_CHUNK_ROW_COUNT)]


class Columns(ApiModel):
    """Rows, as the values of each field under its name. `null` or an absent field is empty."""

    # An undeclared field would be lost.
    model_config = ConfigDict(extra="forbid")

    @property
    def values_by_name(self) -> ValuesByName:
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
    """Upload the rows from `nextOffset` on. `null` means that the server needs no more."""

    next_offset: int | None


UPLOAD_DONE = UploadState(next_offset=None)
