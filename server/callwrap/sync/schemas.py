from uuid import UUID

from pydantic import ConfigDict, Field, field_validator

from callwrap.schemas import ApiModel, Instant, Text
from callwrap.sync.records.attachments import Attachment
from callwrap.sync.records.budgets import BudgetCategory, Goal
from callwrap.sync.records.contacts import Contact
from callwrap.sync.records.expenses import Expense
from callwrap.sync.records.paychecks import FollowUp, Paycheck
from callwrap.sync.records.payments import Payment
from callwrap.sync.records.profiles import Profile
from callwrap.sync.records.shoots import Production, Shoot, WardrobeItem

# Raise it with each change to the records or the protocol.
SCHEMA_VERSION = 2
MAX_PUSH_RECORDS = 500


class RecordBatch(ApiModel):
    # Ignoring an unknown collection would acknowledge records that were never stored.
    model_config = ConfigDict(extra="forbid")

    profiles: list[Profile] = Field(default_factory=list)
    productions: list[Production] = Field(default_factory=list)
    shoots: list[Shoot] = Field(default_factory=list)
    paychecks: list[Paycheck] = Field(default_factory=list)
    payments: list[Payment] = Field(default_factory=list)
    expenses: list[Expense] = Field(default_factory=list)
    follow_ups: list[FollowUp] = Field(default_factory=list)
    wardrobe_items: list[WardrobeItem] = Field(default_factory=list)
    contacts: list[Contact] = Field(default_factory=list)
    attachments: list[Attachment] = Field(default_factory=list)
    goals: list[Goal] = Field(default_factory=list)
    budget_categories: list[BudgetCategory] = Field(default_factory=list)


class PushRequest(ApiModel):
    records: RecordBatch
    base_updated_at: dict[Text, dict[Text, Instant | None]] = Field(
        default_factory=dict,
        description="By collection and id, the `updatedAt` of the version that was edited.",
    )

    @field_validator("records", mode="before")
    @classmethod
    def check_record_count(cls, records: object) -> object:
        """Refuse an oversized batch before any of its records is validated."""
        if isinstance(records, dict):
            record_count = sum(len(value) for value in records.values() if isinstance(value, list))
            if record_count > MAX_PUSH_RECORDS:
                raise ValueError(
                    f"records must hold at most {MAX_PUSH_RECORDS} records, received {record_count}"
                )
        return records


class PushResult(ApiModel):
    revision: int


class PushConflict(PushResult):
    server_records: RecordBatch


class PullPage(ApiModel):
    records: RecordBatch
    cursor: int
    has_more: bool
    revision: int
    sync_epoch: UUID


class LiveHandshake(ApiModel):
    access_token: Text
