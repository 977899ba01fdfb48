from uuid import UUID

from tallywave.lists.models import StockList
from tallywave.reminders.models import Reminder
from tallywave.reminders.schemas import ReminderSaveBody
from tallywave.sync.quota import require_free_space
from tallywave.sync.scope import AccountScope

# Fields that depend on each other are merged as one part.
FIELD_NAMES_BY_PART = {
    "list": ("list_id", "filter"),
    "repeat": ("repeat", "date", "weekdays"),
    "time": ("time",),
    "enabled": ("enabled",),
    "scheduledAt": ("scheduled_at",),
}


def list_reminders_of_list(scope: AccountScope, list_id: UUID) -> list[Reminder]:
    return list(scope.database.scalars(scope.select_rows(Reminder).filter_by(list_id=list_id)))


def save_reminder(scope: AccountScope, reminder_id: UUID, body: ReminderSaveBody) -> None:
    if scope.republish_deletion("reminder", reminder_id):
        return

    reminder = scope.find_record(Reminder, reminder_id)
    is_retry = not scope.claim_change(body)
    edit_times = scope.convert_edit_times(body)
    if reminder is None:
        require_free_space(scope)
        reminder = Reminder(id=reminder_id, edit_times={})
        fields = body.reminder.model_dump()
    else:
        edit_times = {} if is_retry else reminder.select_later_edits(edit_times)
        names = {name for part in edit_times for name in FIELD_NAMES_BY_PART[part]}
        fields = body.reminder.model_dump(include=names)

    if "list_id" in fields:
        if scope.republish_deletion("stockList", body.reminder.list_id):
            delete_reminder(scope, reminder_id)
            return
        scope.get_record(StockList, body.reminder.list_id)
    reminder.set_fields(fields)
    reminder.edit_times = reminder.edit_times | edit_times
    scope.publish_row(reminder)


def delete_reminder(scope: AccountScope, reminder_id: UUID) -> None:
    reminder = scope.find_record(Reminder, reminder_id)
    if reminder is not None:
        scope.database.delete(reminder)
    scope.publish_deletion("reminder", reminder_id)
