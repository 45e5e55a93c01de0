"""Record why a token was revoked, and keep Apple's tokens until their revocation."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.rename_table("deleted_account_tokens", "revoked_tokens")
    op.execute("ALTER INDEX deleted_account_tokens_pkey RENAME TO revoked_tokens_pkey")
    op.add_column(
        "revoked_tokens",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
    )
    op.add_column(
        "revoked_tokens",
        sa.Column("reason", sa.String(), nullable=False, server_default="account_deleted"),
    )
    op.alter_column("revoked_tokens", "reason", server_default=None)
    op.add_column("provider_identities", sa.Column("client_id", sa.String()))
    op.add_column("provider_identities", sa.Column("refresh_token", sa.String()))
    op.create_table(
        "apple_revocations",
        sa.Column("refresh_token", sa.String(), primary_key=True),
        sa.Column("client_id", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("apple_revocations")
    op.drop_column("provider_identities", "refresh_token")
    op.drop_column("provider_identities", "client_id")
    # Any remaining row makes a device erase its data.
    op.execute("DELETE FROM revoked_tokens WHERE reason <> 'account_deleted'")
    op.drop_column("revoked_tokens", "reason")
    op.drop_column("revoked_tokens", "user_id")
    op.execute("ALTER INDEX revoked_tokens_pkey RENAME TO deleted_account_tokens_pkey")
    op.rename_table("revoked_tokens", "deleted_account_tokens")
