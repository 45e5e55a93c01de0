"""Add a shoot's open meal question, its "Still on set?" answer and the times that Wrap replaced."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.add_column(
        "shoots",
        sa.Column("is_meal_unanswered", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.alter_column("shoots", "is_meal_unanswered", server_default=None)
    op.add_column("shoots", sa.Column("times_before_wrap", JSONB(), nullable=True))
    op.add_column("shoots", sa.Column("still_on_set_at", sa.DateTime(timezone=True), nullable=True))


def downgrade() -> None:
    op.drop_column("shoots", "still_on_set_at")
    op.drop_column("shoots", "times_before_wrap")
    op.drop_column("shoots", "is_meal_unanswered")
