"""Store when each field of a record was last entered."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0017"
down_revision = "0016"

RECORD_TABLE_NAMES = (
    "profiles",
    "productions",
    "shoots",
    "paychecks",
    "payments",
    "expenses",
    "follow_ups",
    "wardrobe_items",
    "contacts",
    "attachments",
    "goals",
    "budget_categories",
)


def upgrade() -> None:
    for name in RECORD_TABLE_NAMES:
        column = sa.Column("changed_at_by_field", JSONB(), nullable=False, server_default="{}")
        op.add_column(name, column)
        op.alter_column(name, "changed_at_by_field", server_default=None)


def downgrade() -> None:
    for name in RECORD_TABLE_NAMES:
        op.drop_column(name, "changed_at_by_field")
