"""Add invoice terms, numbers and details, and reimbursements."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.add_column("productions", sa.Column("invoice_net_days", sa.Integer()))
    op.add_column("payments", sa.Column("reimbursed_cents", sa.Integer()))
    op.add_column("paychecks", sa.Column("invoice_number", sa.String()))
    op.add_column(
        "paychecks", sa.Column("reimbursements", JSONB(), nullable=False, server_default="[]")
    )
    op.alter_column("paychecks", "reimbursements", server_default=None)
    op.add_column(
        "profiles", sa.Column("invoice_details", sa.String(), nullable=False, server_default="")
    )
    op.alter_column("profiles", "invoice_details", server_default=None)


def downgrade() -> None:
    op.drop_column("profiles", "invoice_details")
    op.drop_column("paychecks", "reimbursements")
    op.drop_column("paychecks", "invoice_number")
    op.drop_column("payments", "reimbursed_cents")
    op.drop_column("productions", "invoice_net_days")
