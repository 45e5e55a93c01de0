"""Create the rate tables."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "adjustment_presets",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=True),
        sa.Column("is_base_rate_adjustment", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "rate_table",
        sa.Column("contract_type", sa.String(), nullable=False),
        sa.Column("role_type", sa.String(), nullable=False),
        sa.Column("overtime_after_hours", sa.Integer(), nullable=False),
        sa.Column("overtime_factor", sa.Float(), nullable=False),
        sa.Column("double_after_hours", sa.Integer(), nullable=False),
        sa.Column("rounding_increment_minutes", sa.Integer(), nullable=False),
        sa.Column("max_unpaid_meal_minutes", sa.Integer(), nullable=True),
        sa.Column("meal_penalty_steps_cents", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("night_premium_pct", sa.Integer(), nullable=False),
        sa.Column("late_night_premium_pct", sa.Integer(), nullable=False),
        sa.Column("night_premium_includes_overtime", sa.Boolean(), nullable=False),
        sa.Column("golden_time_after_hours", sa.Integer(), nullable=True),
        sa.Column("overtime_cap_scale_multiple", sa.Float(), nullable=True),
        sa.Column("forced_call_cap_cents", sa.Integer(), nullable=True),
        sa.Column("fitting_hourly", sa.Boolean(), nullable=False),
        sa.Column("fitting_minimum_minutes", sa.Integer(), nullable=False),
        sa.Column("fitting_increment_minutes", sa.Integer(), nullable=False),
        sa.Column("mileage_cents_per_mile", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("contract_type", "role_type"),
    )
    op.create_table(
        "scale_rates",
        sa.Column("role_type", sa.String(), nullable=False),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("day_rate_cents", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("role_type", "effective_date"),
    )
    op.create_table(
        "studio_zones",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("contract_type", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("radius_miles", sa.Float(), nullable=False),
        sa.PrimaryKeyConstraint("id", "contract_type"),
    )


def downgrade() -> None:
    op.drop_table("studio_zones")
    op.drop_table("scale_rates")
    op.drop_table("rate_table")
    op.drop_table("adjustment_presets")
