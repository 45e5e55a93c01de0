"""Add mileage rates that start within a year, the claim week and health plan entries."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.add_column(
        "mileage_rates", sa.Column("start_month", sa.Integer(), nullable=False, server_default="1")
    )
    op.alter_column("mileage_rates", "start_month", server_default=None)
    op.drop_constraint("mileage_rates_pkey", "mileage_rates")
    op.create_primary_key("mileage_rates_pkey", "mileage_rates", ["year", "start_month"])
    op.execute("INSERT INTO mileage_rates (year, start_month, cents_per_mile) VALUES (2026, 7, 76)")

    op.add_column("profiles", sa.Column("claim_week_start", sa.String()))
    op.add_column("profiles", sa.Column("health_plan_threshold_year", sa.Integer()))
    op.add_column(
        "profiles",
        sa.Column("health_plan_prior_earnings", JSONB(), nullable=False, server_default="[]"),
    )
    op.alter_column("profiles", "health_plan_prior_earnings", server_default=None)


def downgrade() -> None:
    op.drop_column("profiles", "health_plan_prior_earnings")
    op.drop_column("profiles", "health_plan_threshold_year")
    op.drop_column("profiles", "claim_week_start")
    op.execute("DELETE FROM mileage_rates WHERE start_month > 1")
    op.drop_constraint("mileage_rates_pkey", "mileage_rates")
    op.drop_column("mileage_rates", "start_month")
    op.create_primary_key("mileage_rates_pkey", "mileage_rates", ["year"])
