from uuid import UUID

from fastapi import APIRouter

from tallywave.limits import MAX_CHUNK_ROW_COUNT
from tallywave.lists import service
from tallywave.lists.models import StockList
from tallywave.lists.schemas import (
    ItemChunk,
    ItemColumns,
    ListRenameBody,
    ListSaveBody,
    StockListRecord,
)
from tallywave.row_sets.schemas import RowLimit, RowOffset, UploadState
from tallywave.row_sets.service import append_chunk, read_chunk
from tallywave.sync.dependencies import ReadScopeDep, ScopeDep, WriteScopeDep
from tallywave.sync.errors import RECORD_ERRORS, UPLOAD_ERRORS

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


@router.put("/snapshots/{snapshot_id}/chunks/{offset}", responses=UPLOAD_ERRORS)
def upload_items(
    snapshot_id: UUID, offset: RowOffset, body: ItemChunk, scope: ScopeDep
) -> UploadState:
    return append_chunk(scope, "item", snapshot_id, offset, body.columns)


@router.get("/snapshots/{snapshot_id}/items", response_model_exclude_unset=True)
def get_items(
    snapshot_id: UUID,
    scope: ReadScopeDep,
    offset: RowOffset = 0,
    limit: RowLimit = MAX_CHUNK_ROW_COUNT,
) -> ItemChunk:
    columns = read_chunk(scope, "item", snapshot_id, offset, limit)
    return ItemChunk.model_construct(columns=ItemColumns.model_construct(None, **columns))
