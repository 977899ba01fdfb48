from uuid import UUID

from fastapi import APIRouter

from tallywave.sync.dependencies import WriteScopeDep
from tallywave.sync.errors import QUOTA_ERRORS, RECORD_ERRORS
from tallywave.tag_notes import service
from tallywave.tag_notes.schemas import NoteSaveBody

router = APIRouter(tags=["notes"], responses=RECORD_ERRORS)


@router.patch("/lists/{list_id}/notes", status_code=204, responses=QUOTA_ERRORS)
def save_notes(list_id: UUID, body: NoteSaveBody, scope: WriteScopeDep) -> None:
    service.save_notes(scope, list_id, body)
