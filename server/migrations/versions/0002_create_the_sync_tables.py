"""Create the sync tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "sync_state",
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("epoch"),
    )
    op.create_table(
        "productions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("studio", sa.String(), nullable=True),
        sa.Column("external_id", sa.String(), nullable=True),
        sa.Column("payroll_company", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        "ix_productions_user_id_revision", "productions", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column("photo_url", sa.String(), nullable=True),
        sa.Column("reel_url", sa.String(), nullable=True),
        sa.Column("tax_rate_pct", sa.Float(), nullable=False),
        sa.Column("theme", sa.String(), nullable=False),
        sa.Column("default_rates", postgresql.JSONB(), nullable=False),
        sa.Column("custom_studio_zone", postgresql.JSONB(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        "ix_profiles_user_id_revision", "profiles", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "shoots",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("production_id", sa.Uuid(), nullable=False),
        sa.Column("role_type", sa.String(), nullable=False),
        sa.Column("contract_type", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("call_time", sa.String(), nullable=False),
        sa.Column("wrap_time", sa.String(), nullable=True),
        sa.Column("wraps_next_day", sa.Boolean(), nullable=False),
        sa.Column("check_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("meal_breaks", postgresql.JSONB(), nullable=False),
        sa.Column("location_label", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("in_zone", sa.Boolean(), nullable=True),
        sa.Column("miles_outside", sa.Float(), nullable=True),
        sa.Column("rate_cents", sa.Integer(), nullable=False),
        sa.Column("rate_unit", sa.String(), nullable=False),
        sa.Column("is_canceled", sa.Boolean(), nullable=False),
        sa.Column("pay_rules", postgresql.JSONB(), nullable=False),
        sa.Column("day_type", sa.String(), nullable=False),
        sa.Column("is_forced_call", sa.Boolean(), nullable=False),
        sa.Column("fitting_minutes", sa.Integer(), nullable=False),
        sa.Column("adjustments", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index("ix_shoots_user_id_revision", "shoots", ["user_id", "revision"], unique=False)
    op.create_table(
        "wardrobe_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shoot_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("source", sa.String(), nullable=False),
        sa.Column("fitting", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        "ix_wardrobe_items_user_id_revision",
        "wardrobe_items",
        ["user_id", "revision"],
        unique=False,
    )
    op.execute("INSERT INTO sync_state (epoch) VALUES (gen_random_uuid())")


def downgrade() -> None:
    op.drop_index("ix_wardrobe_items_user_id_revision", table_name="wardrobe_items")
    op.drop_table("wardrobe_items")
    op.drop_index("ix_shoots_user_id_revision", table_name="shoots")
    op.drop_table("shoots")
    op.drop_index("ix_profiles_user_id_revision", table_name="profiles")
    op.drop_table("profiles")
    op.drop_index("ix_productions_user_id_revision", table_name="productions")
    op.drop_table("productions")
    op.drop_table("sync_state")
