"""Add the profile's switches for the on-set notification and for overdue alerts."""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"

COLUMN_NAMES = ("is_on_set_notification_enabled", "is_overdue_alert_enabled")


def upgrade() -> None:
    for name in COLUMN_NAMES:
        op.add_column(
            "profiles", sa.Column(name, sa.Boolean(), nullable=False, server_default=sa.true())
        )
        op.alter_column("profiles", name, server_default=None)


def downgrade() -> None:
    for name in COLUMN_NAMES:
        op.drop_column("profiles", name)
