from typing import Annotated

from fastapi import APIRouter, Query

from tallywave.accounts.errors import TokenInvalidError
from tallywave.change_feed import service
from tallywave.change_feed.schemas import ChangePage
from tallywave.errors import describe_errors
from tallywave.sync.dependencies import ReadScopeDep
from tallywave.sync.schemas import MAX_SAFE_JAVASCRIPT_INTEGER

router = APIRouter(tags=["sync"], responses=describe_errors(TokenInvalidError))


@router.get("/changes")
def get_changes(
    scope: ReadScopeDep, cursor: Annotated[int, Query(ge=0, le=MAX_SAFE_JAVASCRIPT_INTEGER)] = 0
) -> ChangePage:
    """Returns the current state of what changed after `cursor`, in bounded pages."""
    return service.read_change_page(scope, cursor)
