"""Add the flag of an expense that does not follow its payment's date. Stored ones keep theirs."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.add_column(
        "expenses",
        sa.Column("has_own_date", sa.Boolean(), nullable=False, server_default=sa.true()),
    )
    op.alter_column("expenses", "has_own_date", server_default=None)


def downgrade() -> None:
    op.drop_column("expenses", "has_own_date")
