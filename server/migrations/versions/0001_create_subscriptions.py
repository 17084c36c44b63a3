"""Create subscriptions"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "subscriptions",
        sa.Column("store", sa.String, primary_key=True),
        sa.Column("subscription_digest", sa.String, primary_key=True),
        sa.Column("receipt_digest", sa.String, index=True),
        sa.Column("is_active", sa.Boolean, nullable=False),
        sa.Column("is_replaced", sa.Boolean, nullable=False, server_default=sa.false()),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("subscriptions")
