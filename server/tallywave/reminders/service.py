from uuid import UUID

from tallywave.lists.models import StockList
from tallywave.reminders.models import Reminder
from tallywave.reminders.schemas import ReminderSaveBody
from tallywave.sync.quota import require_free_space
from tallywave.sync.scope import AccountScope


def list_reminders_of_list(scope: AccountScope, list_id: UUID) -> list[Reminder]:
    return list(scope.database.scalars(scope.select_rows(Reminder).filter_by(list_id=list_id)))


def save_reminder(scope: AccountScope, reminder_id: UUID, body: ReminderSaveBody) -> None:
    if scope.republish_deletion("reminder", reminder_id):
        return

    reminder = scope.find_record(Reminder, reminder_id)
    is_retry = not scope.claim_change(body)
    if reminder is not None and is_retry:
        scope.publish_row(reminder)
    elif scope.republish_deletion("stockList", body.reminder.list_id):
        delete_reminder(scope, reminder_id)
    else:
        scope.get_record(StockList, body.reminder.list_id)
        if reminder is None:
            require_free_space(scope)
            reminder = Reminder(id=reminder_id)
        reminder.set_fields(body.reminder.model_dump())
        scope.publish_row(reminder)


def delete_reminder(scope: AccountScope, reminder_id: UUID) -> None:
    reminder = scope.find_record(Reminder, reminder_id)
    if reminder is not None:
        scope.database.delete(reminder)
    scope.publish_deletion("reminder", reminder_id)
