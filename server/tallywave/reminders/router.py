from uuid import UUID

from fastapi import APIRouter

from tallywave.reminders import service
from tallywave.reminders.models import Reminder
from tallywave.reminders.schemas import ReminderRecord, ReminderSaveBody
from tallywave.sync.dependencies import ScopeDep, WriteScopeDep
from tallywave.sync.errors import QUOTA_ERRORS, RECORD_ERRORS

router = APIRouter(prefix="/reminders", tags=["reminders"], responses=RECORD_ERRORS)


@router.get("")
def get_reminders(scope: ScopeDep) -> list[ReminderRecord]:
    return [ReminderRecord.model_validate(row) for row in scope.list_records(Reminder)]


@router.put("/{reminder_id}", status_code=204, responses=QUOTA_ERRORS)
def save_reminder(reminder_id: UUID, body: ReminderSaveBody, scope: WriteScopeDep) -> None:
    service.save_reminder(scope, reminder_id, body)


@router.delete("/{reminder_id}", status_code=204)
def delete_reminder(reminder_id: UUID, scope: WriteScopeDep) -> None:
    service.delete_reminder(scope, reminder_id)
