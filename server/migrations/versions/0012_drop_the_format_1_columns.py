"""Drop the columns and the table that only record format 1 uses."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0012"
down_revision = "0011"

DROPPED_PAYCHECK_COLUMNS = {
    "worked_minutes": sa.Integer,
    "pay_lines": JSONB,
    "gross_cents": sa.Integer,
    "take_home_cents": sa.Integer,
    "tax_rate_pct": sa.Float,
    "is_expected_date_edited": sa.Boolean,
}


def upgrade() -> None:
    op.drop_table("paycheck_payments")
    op.drop_column("profiles", "custom_studio_zone")
    for column_name in DROPPED_PAYCHECK_COLUMNS:
        op.drop_column("paychecks", column_name)


def downgrade() -> None:
    if op.get_bind().scalar(sa.text("SELECT EXISTS (SELECT FROM profiles)")):
        raise RuntimeError("Format 2 records have no conversion to format 1: restore a backup")
    for column_name, column_type in DROPPED_PAYCHECK_COLUMNS.items():
        op.add_column("paychecks", sa.Column(column_name, column_type, nullable=False))
    op.add_column("profiles", sa.Column("custom_studio_zone", JSONB))
    op.create_table(
        "paycheck_payments",
        sa.Column("user_id", sa.Uuid, nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
        sa.Column("id", sa.Uuid, nullable=False),
        sa.Column("received_date", sa.Date),
        sa.Column("received_cents", sa.Integer),
        sa.Column("pay_stub_gross_cents", sa.Integer),
        sa.Column("is_shortfall_dismissed", sa.Boolean, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        "ix_paycheck_payments_user_id_revision", "paycheck_payments", ["user_id", "revision"]
    )
