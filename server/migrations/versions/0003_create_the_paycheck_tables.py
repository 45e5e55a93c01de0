"""Create the paycheck tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "budget_categories",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("planned_cents", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        "ix_budget_categories_user_id_revision",
        "budget_categories",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "follow_ups",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("paycheck_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("method", sa.String(), nullable=False),
        sa.Column("recipient", sa.String(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        "ix_follow_ups_user_id_revision", "follow_ups", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "goals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("target_cents", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index("ix_goals_user_id_revision", "goals", ["user_id", "revision"], unique=False)
    op.create_table(
        "paycheck_payments",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("received_date", sa.Date(), nullable=True),
        sa.Column("received_cents", sa.Integer(), nullable=True),
        sa.Column("pay_stub_gross_cents", sa.Integer(), nullable=True),
        sa.Column("is_shortfall_dismissed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        "ix_paycheck_payments_user_id_revision",
        "paycheck_payments",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "paychecks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("worked_minutes", sa.Integer(), nullable=False),
        sa.Column("pay_lines", postgresql.JSONB(), nullable=False),
        sa.Column("gross_cents", sa.Integer(), nullable=False),
        sa.Column("take_home_cents", sa.Integer(), nullable=False),
        sa.Column("tax_rate_pct", sa.Float(), nullable=False),
        sa.Column("expected_date", sa.Date(), nullable=False),
        sa.Column("is_expected_date_edited", sa.Boolean(), nullable=False),
        sa.Column("due_days", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        "ix_paychecks_user_id_revision", "paychecks", ["user_id", "revision"], unique=False
    )


def downgrade() -> None:
    op.drop_index("ix_paychecks_user_id_revision", table_name="paychecks")
    op.drop_table("paychecks")
    op.drop_index("ix_paycheck_payments_user_id_revision", table_name="paycheck_payments")
    op.drop_table("paycheck_payments")
    op.drop_index("ix_goals_user_id_revision", table_name="goals")
    op.drop_table("goals")
    op.drop_index("ix_follow_ups_user_id_revision", table_name="follow_ups")
    op.drop_table("follow_ups")
    op.drop_index("ix_budget_categories_user_id_revision", table_name="budget_categories")
    op.drop_table("budget_categories")
