from typing import Annotated
from uuid import UUID

from pydantic import Field

from callwrap.schemas import Cents, RequiredText
from callwrap.sync.records.base import Record, RecordRow

Month = Annotated[str, Field(pattern=r"^(20[0-9]{2}|2100)-(0[1-9]|1[0-2])$")]


class Goal(Record):
    id: Month
    target_cents: Cents


class GoalRow(RecordRow, table=True):
    __tablename__ = "goals"

    id: str
    target_cents: int


class BudgetCategory(Record):
    id: UUID
    month: Month
    name: RequiredText
    planned_cents: Cents


class BudgetCategoryRow(RecordRow, table=True):
    __tablename__ = "budget_categories"

    id: UUID
    month: str
    name: str
    planned_cents: int
