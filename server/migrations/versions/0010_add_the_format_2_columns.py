"""Add the columns and tables of record format 2."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0010"
down_revision = "0009"

NEWLY_NULLABLE_COLUMNS = (
    ("shoots", "call_time"),
    ("shoots", "fitting_minutes"),
    ("paychecks", "expected_date"),
)


def build_required_column(name: str, column_type: type, initial_value: str) -> sa.Column:
    """Build a NOT NULL column whose existing rows get the SQL literal `initial_value`."""
    return sa.Column(name, column_type, nullable=False, server_default=initial_value)


def build_new_columns() -> dict[str, list[sa.Column]]:
    return {
        "shoots": [
            build_required_column("work_type", sa.String, "shoot"),
            build_required_column("is_call_second_occurrence", sa.Boolean, "false"),
            build_required_column("is_wrap_second_occurrence", sa.Boolean, "false"),
            build_required_column("is_wrap_planned", sa.Boolean, "false"),
            build_required_column("travel_minutes", sa.Integer, "0"),
            build_required_column("change_out_minutes", sa.Integer, "0"),
            sa.Column("work_state", sa.String),
            sa.Column("guaranteed_hours", sa.Integer),
            build_required_column("is_tentative", sa.Boolean, "false"),
            build_required_column("cancellation_pay_pct", sa.Integer, "0"),
            build_required_column("rule_overrides", JSONB, "{}"),
            build_required_column("notes", sa.String, ""),
        ],
        "paychecks": [
            build_required_column("line_overrides", JSONB, "[]"),
            build_required_column("custom_lines", JSONB, "[]"),
            build_required_column("dismissed_shortfall_cents", sa.Integer, "0"),
            build_required_column("dismissed_suggestions", JSONB, "[]"),
        ],
        "attachments": [sa.Column("payment_id", sa.Uuid), sa.Column("expense_id", sa.Uuid)],
        "profiles": [
            build_required_column("custom_studio_zones", JSONB, "[]"),
            sa.Column("default_role_type", sa.String),
            sa.Column("union_status", sa.String),
            sa.Column("work_state", sa.String),
            build_required_column("is_setup_dismissed", sa.Boolean, "false"),
            build_required_column("is_meal_reminder_enabled", sa.Boolean, "true"),
            build_required_column("is_wrap_reminder_enabled", sa.Boolean, "true"),
            build_required_column("is_evening_reminder_enabled", sa.Boolean, "true"),
            build_required_column("agent_commission_pct", sa.Float, "0"),
            build_required_column("manager_commission_pct", sa.Float, "0"),
            sa.Column("health_plan_threshold_cents", sa.Integer),
            sa.Column("health_plan_first_quarter", sa.Integer),
        ],
    }


def create_record_table(table_name: str, *columns: sa.Column) -> None:
    op.create_table(
        table_name,
        sa.Column("user_id", sa.Uuid, nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
        sa.Column("id", sa.Uuid, nullable=False),
        *columns,
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(f"ix_{table_name}_user_id_revision", table_name, ["user_id", "revision"])


def upgrade() -> None:
    for table_name, columns in build_new_columns().items():
        for column in columns:
            op.add_column(table_name, column)
            op.alter_column(table_name, column.name, server_default=None)
    for table_name, column_name in NEWLY_NULLABLE_COLUMNS:
        op.alter_column(table_name, column_name, nullable=True)
    op.alter_column("follow_ups", "paycheck_id", new_column_name="shoot_id")
    create_record_table(
        "payments",
        sa.Column("kind", sa.String, nullable=False),
        sa.Column("received_date", sa.Date),
        sa.Column("postmark_date", sa.Date),
        sa.Column("received_cents", sa.Integer),
        sa.Column("pay_stub_gross_cents", sa.Integer),
        sa.Column("tax_rate_pct", sa.Float, nullable=False),
        sa.Column("payer_name", sa.String),
        sa.Column("production_id", sa.Uuid),
        sa.Column("tax_form", sa.String),
        sa.Column("check_number", sa.String),
        sa.Column("note", sa.String, nullable=False),
        sa.Column("shoot_ids", JSONB, nullable=False),
        sa.Column("distinct_payment_ids", JSONB, nullable=False),
    )
    create_record_table(
        "expenses",
        sa.Column("date", sa.Date, nullable=False),
        sa.Column("category", sa.String, nullable=False),
        sa.Column("amount_cents", sa.Integer),
        sa.Column("miles", sa.Float),
        sa.Column("note", sa.String, nullable=False),
        sa.Column("shoot_id", sa.Uuid),
        sa.Column("payment_id", sa.Uuid),
    )


def downgrade() -> None:
    op.drop_table("expenses")
    op.drop_table("payments")
    op.alter_column("follow_ups", "shoot_id", new_column_name="paycheck_id")
    for table_name, column_name in NEWLY_NULLABLE_COLUMNS:
        op.alter_column(table_name, column_name, nullable=False)
    for table_name, columns in build_new_columns().items():
        for column in columns:
            op.drop_column(table_name, column.name)
