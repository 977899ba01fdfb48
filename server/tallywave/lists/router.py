from uuid import UUID

from fastapi import APIRouter

from tallywave.lists import service
from tallywave.lists.models import StockItem, StockList
from tallywave.lists.schemas import (
    ItemChunk,
    ItemColumns,
    ListRenameBody,
    ListSaveBody,
    StockListRecord,
)
from tallywave.row_sets.schemas import RowOffset, UploadState
from tallywave.row_sets.service import append_chunk, read_columns
from tallywave.sync.dependencies import ScopeDep, WriteScopeDep
from tallywave.sync.errors import RECORD_ERRORS, UPLOAD_ERRORS
from tallywave.sync.schemas import Count

router = APIRouter(tags=["lists"], responses=RECORD_ERRORS)


@router.get("/lists")
def get_lists(scope: ScopeDep) -> list[StockListRecord]:
    return [StockListRecord.model_validate(row) for row in scope.list_records(StockList)]


@router.put("/lists/{list_id}", responses=UPLOAD_ERRORS)
def save_list(list_id: UUID, body: ListSaveBody, scope: WriteScopeDep) -> UploadState:
    """Creates or refreshes a list, once all items of its snapshot have been uploaded."""
    return service.save_list(scope, list_id, body)


@router.put("/lists/{list_id}/name", status_code=204)
def rename_list(list_id: UUID, body: ListRenameBody, scope: WriteScopeDep) -> None:
    service.rename_list(scope, list_id, body)


@router.delete("/lists/{list_id}", status_code=204)
def delete_list(list_id: UUID, scope: WriteScopeDep) -> None:
    """Also deletes the list's items, reminders and notes. Its sessions stay."""
    service.delete_list(scope, list_id)


@router.put(
    "/snapshots/{snapshot_id}/chunks/{chunk_index}", status_code=204, responses=UPLOAD_ERRORS
)
def upload_items(snapshot_id: UUID, chunk_index: Count, body: ItemChunk, scope: ScopeDep) -> None:
    append_chunk(scope, StockItem, snapshot_id, chunk_index, body.columns)


@router.get("/snapshots/{snapshot_id}/items", response_model_exclude_unset=True)
def get_items(snapshot_id: UUID, scope: ScopeDep, offset: RowOffset = 0) -> ItemChunk:
    return ItemChunk.model_construct(
        columns=read_columns(scope, StockItem, ItemColumns, snapshot_id, offset)
    )
