from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints
from pydantic.alias_generators import to_camel

from tallywave import limits
from tallywave.row_sets.schemas import Column, Columns, OptionalColumn
from tallywave.schemas import ApiModel, StoredText
from tallywave.sync.schemas import CellText, Count, EditBody, EpochMilliseconds, ListName

TagEncoding = Literal["hex", "number", "text", "barcode"]
Qty = Annotated[int, Field(ge=0, le=limits.MAX_QTY)]
UnitCount = Annotated[int, Field(ge=0, le=limits.MAX_QTY * limits.MAX_ITEM_COUNT)]
# An exact decimal, which a JSON number is not.
Amount = Annotated[
    str,
    StringConstraints(
        pattern=rf"^[0-9]{{1,{limits.MAX_AMOUNT_WHOLE_LENGTH}}}"
        rf"(?:\.[0-9]{{1,{limits.MAX_AMOUNT_FRACTION_LENGTH}}})?$"
    ),
]
AmountUnits = dict[
    Literal["value", "weight"], Annotated[StoredText, Field(max_length=limits.MAX_UNIT_LENGTH)]
]
ItemEpc = Annotated[
    str,
    StringConstraints(
        pattern=r"^(?:[0-9A-F]{2})+$",
        min_length=limits.MIN_EPC_LENGTH,
        max_length=limits.MAX_EPC_LENGTH,
    ),
]


class OptionalItemColumns(Columns):
    """The item fields that can be empty. A result copies them."""

    name: OptionalColumn[CellText] = None
    group: OptionalColumn[CellText] = None
    location: OptionalColumn[CellText] = None
    value: OptionalColumn[Amount] = None
    weight: OptionalColumn[Amount] = None
    source_tag: OptionalColumn[CellText] = None


class ItemColumns(OptionalItemColumns):
    epc: Column[ItemEpc]
    stock_code: Column[CellText]
    qty: Column[Qty]


class ItemChunk(ApiModel):
    columns: ItemColumns


def validate_item_field(name: str) -> str:
    if name not in map(to_camel, ItemColumns.model_fields):
        raise ValueError("must be a field of ItemColumns")
    return name


ItemField = Annotated[str, AfterValidator(validate_item_field)]


class TagLayout(ApiModel):
    """How a tag stores a value of the list's tag column. Lengths are in hexadecimal digits."""

    has_pc_word: bool
    is_ascii: bool
    prefix: str = Field(pattern=r"^[0-9A-F]*$", max_length=limits.MAX_EPC_LENGTH)
    pad_side: Literal["left", "right"]
    padding: Literal["0", "30", "20"]
    length: int = Field(ge=0, le=limits.MAX_EPC_LENGTH)
    max_digit_count: int = Field(ge=0, le=limits.MAX_EPC_LENGTH)


class ImportOptions(ApiModel):
    sheet_name: CellText | None
    header_row_number: Count
    headers: list[CellText] = Field(max_length=limits.MAX_COLUMN_COUNT)
    skip_zero_qty: bool
    decimal_mark: Literal[".", ","] | None = None
    tag_encoding: TagEncoding = "hex"
    tag_layout: TagLayout | None = None
    pending_tag_layout: TagLayout | None = Field(
        default=None,
        description="Set by the server: a layout that the items lack, and that a phone applies.",
    )


class ProductTotals(ApiModel):
    product_count: Count
    unit_count: UnitCount


class SkippedRow(ApiModel):
    row_number: Count
    reason: str = Field(pattern=r"^[a-z_]{1,40}$")
    value: StoredText = Field(max_length=limits.MAX_EPC_LENGTH)
    stock_code: StoredText | None = Field(default=None, max_length=limits.MAX_EPC_LENGTH)
    first_row_number: Count | None


class StockListFields(ApiModel):
    name: ListName
    source_type: Literal["file", "sheet"]
    source_ref: StoredText = Field(max_length=limits.MAX_SOURCE_REF_LENGTH)
    mapping: dict[ItemField, CellText | None]
    import_options: ImportOptions
    amount_units: AmountUnits
    snapshot_id: UUID
    version: Count
    row_count: int = Field(ge=1, le=limits.MAX_ITEM_COUNT)
    product_totals: ProductTotals | None
    skipped_row_count: Count
    skipped_rows: list[SkippedRow] = Field(max_length=limits.MAX_SKIPPED_ROW_COUNT)
    last_refreshed_at: EpochMilliseconds
    created_at: EpochMilliseconds


class StockListRecord(StockListFields):
    id: UUID
    edit_times: dict[str, int]


class ListSaveBody(EditBody[Literal["items", "source"]]):
    """Every refresh edits `source`. One that found no changes does not edit `items`."""

    stock_list: StockListFields


class ListRenameBody(EditBody[Literal["name"]]):
    name: ListName
