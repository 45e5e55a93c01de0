from uuid import UUID

from pydantic import Field

from callwrap.schemas import RequiredText, ShortText
from callwrap.sync.records.base import Record, RecordRow

MIN_PRODUCTION_YEAR = 1880
MAX_PRODUCTION_YEAR = 2100
MAX_INVOICE_NET_DAYS = 365


class Production(Record):
    """`invoice_net_days` is null for a production that pays by payroll."""

    id: UUID
    title: RequiredText
    year: int | None = Field(ge=MIN_PRODUCTION_YEAR, le=MAX_PRODUCTION_YEAR)
    studio: ShortText | None
    external_id: ShortText | None
    payroll_company: ShortText | None
    invoice_net_days: int | None = Field(ge=0, le=MAX_INVOICE_NET_DAYS)


class ProductionRow(RecordRow, table=True):
    __tablename__ = "productions"

    id: UUID
    title: str
    year: int | None
    studio: str | None
    external_id: str | None
    payroll_company: str | None
    invoice_net_days: int | None
