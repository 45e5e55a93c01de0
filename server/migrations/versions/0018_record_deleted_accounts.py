"""Record the hashed ids of deleted accounts."""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.create_table("deleted_accounts", sa.Column("user_id_hash", sa.String(), primary_key=True))


def downgrade() -> None:
    op.drop_table("deleted_accounts")
