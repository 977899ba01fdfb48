from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tallywave.dependencies import DatabaseDep
from tallywave.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(database: DatabaseDep) -> Health:
    """Succeeds when this worker can query the database."""
    database.execute(select(1))
    return Health(status="ok")
