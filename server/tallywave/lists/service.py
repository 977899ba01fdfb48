from uuid import UUID

from tallywave.lists.models import StockList
from tallywave.lists.schemas import ListRenameBody, ListSaveBody, StockListFields
from tallywave.lists.tag_layouts import inherit_tag_layout
from tallywave.reminders.service import delete_reminder, list_reminders_of_list
from tallywave.row_sets.schemas import UPLOAD_DONE, UploadState
from tallywave.row_sets.service import advance_upload, delete_row_sets
from tallywave.sync.scope import AccountScope


def publish_list(scope: AccountScope, stock_list: StockList) -> None:
    """Publish its reminders after it, so that no phone receives a reminder before its list."""
    scope.publish_row(stock_list)
    for reminder in list_reminders_of_list(scope, stock_list.id):
        scope.publish_row(reminder)


def is_later_refresh(stock_list: StockList, body: ListSaveBody, edit_times: dict[str, int]) -> bool:
    part = "source" if body.stock_list.snapshot_id == stock_list.snapshot_id else "items"
    return part in stock_list.select_later_edits(edit_times)


def save_list(scope: AccountScope, list_id: UUID, body: ListSaveBody) -> UploadState:
    if scope.republish_deletion("stockList", list_id):
        return UPLOAD_DONE

    fields = body.stock_list
    edit_times = scope.convert_edit_times(body)
    stock_list = scope.find_record(StockList, list_id)
    if stock_list and (
        scope.has_receipt(body) or not is_later_refresh(stock_list, body, edit_times)
    ):
        if scope.claim_change(body):
            options = inherit_tag_layout(StockListFields.model_validate(stock_list), fields)
            stock_list.import_options = options.model_dump()
        publish_list(scope, stock_list)
        return UPLOAD_DONE

    upload_state = advance_upload(scope, "item", fields.snapshot_id, list_id, fields.row_count)
    if upload_state == UPLOAD_DONE:
        scope.claim_change(body)
        stock_list = stock_list or StockList(id=list_id, edit_times={}, **fields.model_dump())
        stock_list.edit_times = stock_list.edit_times | stock_list.select_later_edits(edit_times)
        replace_list_version(scope, stock_list, body)
    return upload_state


def replace_list_version(scope: AccountScope, stock_list: StockList, body: ListSaveBody) -> None:
    """Leave the name as it is, so that a refresh does not undo another phone's rename."""
    previous_snapshot_id = stock_list.snapshot_id
    options = inherit_tag_layout(body.stock_list, StockListFields.model_validate(stock_list))
    stock_list.set_fields(body.stock_list.model_dump(exclude={"name", "created_at", "version"}))
    stock_list.import_options = options.model_dump()
    stock_list.version = max(stock_list.version, body.stock_list.version)
    publish_list(scope, stock_list)
    if previous_snapshot_id != stock_list.snapshot_id:
        delete_row_sets(scope, id=previous_snapshot_id)


def rename_list(scope: AccountScope, list_id: UUID, body: ListRenameBody) -> None:
    if scope.republish_deletion("stockList", list_id):
        return
    stock_list = scope.get_record(StockList, list_id)
    later_edits = stock_list.select_later_edits(scope.convert_edit_times(body))
    if scope.claim_change(body) and later_edits:
        stock_list.name = body.name
        stock_list.edit_times = stock_list.edit_times | later_edits
    publish_list(scope, stock_list)


def delete_list(scope: AccountScope, list_id: UUID) -> None:
    stock_list = scope.find_record(StockList, list_id)
    if stock_list is not None:
        for reminder in list_reminders_of_list(scope, list_id):
            delete_reminder(scope, reminder.id)
        scope.database.delete(stock_list)
    delete_row_sets(scope, record_id=list_id)
    scope.publish_deletion("stockList", list_id)
