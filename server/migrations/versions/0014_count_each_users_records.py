"""Count each user's records, for the quota."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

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
    op.add_column("users", sa.Column("record_count", sa.Integer()))
    counts = (
        f"(SELECT count(*) FROM {name} WHERE user_id = users.id)" for name in RECORD_TABLE_NAMES
    )
    op.execute(f"UPDATE users SET record_count = {' + '.join(counts)}")
    op.alter_column("users", "record_count", nullable=False)


def downgrade() -> None:
    op.drop_column("users", "record_count")
