from typing import Annotated

from fastapi import APIRouter, Query, Response

from tallywave.change_feed import service
from tallywave.change_feed.schemas import ChangePage, ChangeQuery
from tallywave.sync.dependencies import CHECKPOINT_HEADER, ReadScopeDep
from tallywave.sync.errors import SYNC_ERRORS

router = APIRouter(tags=["sync"], responses=SYNC_ERRORS)


@router.get("/changes")
def get_changes(
    query: Annotated[ChangeQuery, Query()], scope: ReadScopeDep, response: Response
) -> ChangePage:
    """Returns the current state of what changed after `cursor`, in bounded pages."""
    checkpoint = scope.find_latest_checkpoint()
    if checkpoint is not None:
        response.headers[CHECKPOINT_HEADER] = str(checkpoint.id)
    return service.read_change_page(scope, query, checkpoint)
