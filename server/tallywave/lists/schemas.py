from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from tallywave import limits
from tallywave.row_sets.schemas import ChunkRows
from tallywave.schemas import ApiModel, StoredText
from tallywave.sync.schemas import CellText, ChangeBody, Count, EpochMilliseconds, ListName

ItemField = Literal["epc", "stockCode", "name", "group", "location", "qty"]
Qty = Annotated[int, Field(ge=0, le=limits.MAX_QTY)]
ItemEpc = Annotated[
    str,
    StringConstraints(
        pattern=r"^(?:[0-9A-F]{2})+$",
        min_length=limits.MIN_EPC_LENGTH,
        max_length=limits.MAX_EPC_LENGTH,
    ),
]
ItemRow = tuple[ItemEpc, CellText, CellText | None, CellText | None, CellText | None, Qty]


class ItemChunk(ApiModel):
    """A row is [epc, stockCode, name, group, location, qty]."""

    rows: ChunkRows[ItemRow]


class ImportOptions(ApiModel):
    sheet_name: CellText | None
    header_row_number: Count
    headers: list[CellText] = Field(max_length=limits.MAX_COLUMN_COUNT)
    skip_zero_qty: bool


class StockListFields(ApiModel):
    name: ListName
    source_type: Literal["file", "sheet"]
    source_ref: StoredText = Field(max_length=limits.MAX_SOURCE_REF_LENGTH)
    mapping: dict[ItemField, CellText | None]
    import_options: ImportOptions
    snapshot_id: UUID
    version: Count
    row_count: int = Field(ge=1, le=limits.MAX_ITEM_COUNT)
    skipped_row_count: Count
    last_refreshed_at: EpochMilliseconds
    created_at: EpochMilliseconds


class StockListRecord(StockListFields):
    id: UUID


class ListSaveBody(ChangeBody):
    """The base is the `snapshotId` and `lastRefreshedAt` that the phone had last synced."""

    stock_list: StockListFields
    base_snapshot_id: UUID | None
    base_refreshed_at: EpochMilliseconds | None = None
    device_time: EpochMilliseconds


class ListRenameBody(ChangeBody):
    name: ListName
