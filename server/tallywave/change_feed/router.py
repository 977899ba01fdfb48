from typing import Annotated

from fastapi import APIRouter, Query

from tallywave.change_feed import service
from tallywave.change_feed.schemas import ChangePage
from tallywave.sync.dependencies import ReadScopeDep
from tallywave.sync.errors import SYNC_ERRORS
from tallywave.sync.schemas import MAX_SAFE_JAVASCRIPT_INTEGER, EpochMilliseconds

router = APIRouter(tags=["sync"], responses=SYNC_ERRORS)


@router.get("/changes")
def get_changes(
    scope: ReadScopeDep,
    cursor: Annotated[int, Query(ge=0, le=MAX_SAFE_JAVASCRIPT_INTEGER)] = 0,
    device_time: Annotated[EpochMilliseconds | None, Query(alias="deviceTime")] = None,
) -> ChangePage:
    """Returns the current state of what changed after `cursor`, in bounded pages."""
    return service.read_change_page(scope, cursor, device_time)
