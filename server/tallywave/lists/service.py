from uuid import UUID

from tallywave.lists.models import StockList
from tallywave.lists.schemas import ListRenameBody, ListSaveBody
from tallywave.reminders.service import delete_reminder, list_reminders_of_list
from tallywave.row_sets.schemas import UPLOAD_DONE, UploadState
from tallywave.row_sets.service import advance_upload, delete_row_sets
from tallywave.sync.device_clock import measure_device_clock
from tallywave.sync.scope import AccountScope


def publish_list(scope: AccountScope, stock_list: StockList) -> None:
    """Publish its reminders after it, so that no phone receives a reminder before its list."""
    scope.publish_row(stock_list)
    for reminder in list_reminders_of_list(scope, stock_list.id):
        scope.publish_row(reminder)


def has_conflicting_refresh(stock_list: StockList, body: ListSaveBody) -> bool:
    # A phone's base does not advance when the response to its previous version is lost.
    if stock_list.refresh_change_id == body.change_id:
        return False
    # A refresh that finds no changes keeps the snapshot, so its time is compared too.
    base = (body.base_snapshot_id, body.base_refreshed_at)
    return (stock_list.snapshot_id, stock_list.last_refreshed_at) != base


def save_list(scope: AccountScope, list_id: UUID, body: ListSaveBody) -> UploadState:
    if scope.republish_deletion("stockList", list_id):
        return UPLOAD_DONE

    fields = body.stock_list
    device_clock = measure_device_clock(body.device_time, scope.now)
    source_read_at = device_clock.convert_time(fields.last_refreshed_at)
    stock_list = scope.find_record(StockList, list_id)
    if stock_list is not None:
        is_conflicting = has_conflicting_refresh(stock_list, body)
        is_outdated = is_conflicting and source_read_at < stock_list.source_read_at
        if is_outdated or scope.has_receipt(body):
            scope.claim_change(body)
            publish_list(scope, stock_list)
            return UPLOAD_DONE

    upload_state = advance_upload(scope, "item", fields.snapshot_id, list_id, fields.row_count)
    if upload_state == UPLOAD_DONE:
        scope.claim_change(body)
        stock_list = stock_list or StockList(id=list_id, **fields.model_dump())
        stock_list.source_read_at = source_read_at
        stock_list.refresh_change_id = body.change_id
        replace_list_version(scope, stock_list, body)
    return upload_state


def replace_list_version(scope: AccountScope, stock_list: StockList, body: ListSaveBody) -> None:
    """Leave the name as it is, so that a refresh does not undo another phone's rename."""
    previous_snapshot_id = stock_list.snapshot_id
    stock_list.set_fields(body.stock_list.model_dump(exclude={"name", "created_at", "version"}))
    stock_list.version = max(stock_list.version, body.stock_list.version)
    publish_list(scope, stock_list)
    if previous_snapshot_id != stock_list.snapshot_id:
        delete_row_sets(scope, id=previous_snapshot_id)


def rename_list(scope: AccountScope, list_id: UUID, body: ListRenameBody) -> None:
    if scope.republish_deletion("stockList", list_id):
        return
    stock_list = scope.get_record(StockList, list_id)
    if scope.claim_change(body):
        stock_list.name = body.name
    publish_list(scope, stock_list)


def delete_list(scope: AccountScope, list_id: UUID) -> None:
    stock_list = scope.find_record(StockList, list_id)
    if stock_list is not None:
        for reminder in list_reminders_of_list(scope, list_id):
            delete_reminder(scope, reminder.id)
        scope.database.delete(stock_list)
    delete_row_sets(scope, record_id=list_id)
    scope.publish_deletion("stockList", list_id)
