from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from callwrap.context import Context
from callwrap.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(context: Context) -> Health:
    with context.database.begin() as db:
        db.exec(select(1))
    return Health(status="ok")
