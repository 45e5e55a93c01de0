"""Mark partial payments, and link a dismissed shortfall to its payment."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column("paychecks", sa.Column("dismissed_payment_id", sa.Uuid()))
    op.add_column(
        "payments", sa.Column("is_partial", sa.Boolean(), nullable=False, server_default=sa.false())
    )
    op.alter_column("payments", "is_partial", server_default=None)


def downgrade() -> None:
    op.drop_column("payments", "is_partial")
    op.drop_column("paychecks", "dismissed_payment_id")
