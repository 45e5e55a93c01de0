from uuid import UUID

from pydantic import ConfigDict, Field, field_validator

from callwrap.schemas import ApiModel, FailFastList, Instant, Text
from callwrap.sync.records.attachments import Attachment
from callwrap.sync.records.budgets import BudgetCategory, Goal
from callwrap.sync.records.contacts import Contact
from callwrap.sync.records.expenses import Expense
from callwrap.sync.records.paychecks import FollowUp, Paycheck
from callwrap.sync.records.payments import Payment
from callwrap.sync.records.productions import Production
from callwrap.sync.records.profiles import Profile
from callwrap.sync.records.shoots import Shoot, WardrobeItem

# Raise it with each change to the records or the protocol.
SCHEMA_VERSION = 3
MAX_PUSH_RECORDS = 500
MAX_ACCOUNT_RECORDS = 200_000


class RecordBatch(ApiModel):
    # Ignoring an unknown collection would acknowledge records that were never stored.
    model_config = ConfigDict(extra="forbid")

    profiles: FailFastList[Profile] = Field(default_factory=list)
    productions: FailFastList[Production] = Field(default_factory=list)
    shoots: FailFastList[Shoot] = Field(default_factory=list)
    paychecks: FailFastList[Paycheck] = Field(default_factory=list)
    payments: FailFastList[Payment] = Field(default_factory=list)
    expenses: FailFastList[Expense] = Field(default_factory=list)
    follow_ups: FailFastList[FollowUp] = Field(default_factory=list)
    wardrobe_items: FailFastList[WardrobeItem] = Field(default_factory=list)
    contacts: FailFastList[Contact] = Field(default_factory=list)
    attachments: FailFastList[Attachment] = Field(default_factory=list)
    goals: FailFastList[Goal] = Field(default_factory=list)
    budget_categories: FailFastList[BudgetCategory] = Field(default_factory=list)


class PushRequest(ApiModel):
    records: RecordBatch
    base_updated_at: dict[Text, dict[Text, Instant | None]] = Field(
        default_factory=dict,
        description="By collection and id, the `updatedAt` of the version that was edited.",
    )

    @field_validator("records", "base_updated_at", mode="before")
    @classmethod
    def check_counts(cls, collections: object) -> object:
        """Reject an oversized batch before any of its records is validated."""
        if not isinstance(collections, dict):
            return collections
        if len(collections) > len(RecordBatch.model_fields):
            raise ValueError(f"expected at most {len(RecordBatch.model_fields)} collections")
        count = sum(len(items) for items in collections.values() if isinstance(items, list | dict))
        if count > MAX_PUSH_RECORDS:
            raise ValueError(f"expected at most {MAX_PUSH_RECORDS} records, received {count}")
        return collections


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
