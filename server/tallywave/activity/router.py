from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tallywave.activity import service
from tallywave.activity.schemas import ActivityPage, ActivityQuery, ActivitySaveBody, ActivityTimes
from tallywave.sync.dependencies import ScopeDep, WriteScopeDep
from tallywave.sync.errors import QUOTA_ERRORS, RECORD_ERRORS

router = APIRouter(prefix="/activity", tags=["activity"], responses=RECORD_ERRORS)


@router.get("")
def get_activity(query: Annotated[ActivityQuery, Query()], scope: ScopeDep) -> ActivityPage:
    """Returns the next page of the log, newest first."""
    return service.read_page(scope, query)


@router.put("/{event_id}", responses=QUOTA_ERRORS)
def append_event(event_id: UUID, body: ActivitySaveBody, scope: WriteScopeDep) -> ActivityTimes:
    """Appends an event. A later request with the same ID changes nothing."""
    return ActivityTimes.model_validate(service.append_event(scope, event_id, body))
