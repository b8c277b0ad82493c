"""Add the feed report columns and the target type of feed alerts."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    with op.batch_alter_table("feed_status") as table:
        table.add_column(sa.Column("last_attempt_at", sqlmodel.UTCDateTime()))
        table.add_column(sa.Column("last_error", JSONB()))
        table.add_column(
            sa.Column("rejected_record_count", sa.Integer(), nullable=False, server_default="0")
        )
        table.add_column(
            sa.Column("rejected_records", JSONB(), nullable=False, server_default="[]")
        )
        table.add_column(sa.Column("applied_document", JSONB()))
        table.add_column(sa.Column("removal_hold", JSONB()))
        table.add_column(sa.Column("confirmed_hold_id", sa.Uuid()))
        table.add_column(sa.Column("sent_alerts", JSONB(), nullable=False, server_default="[]"))
    op.execute("UPDATE feed_status SET last_attempt_at = last_success_at")
    op.execute("ALTER TYPE notificationtargettype ADD VALUE IF NOT EXISTS 'FEEDS'")


def downgrade() -> None:
    # PostgreSQL cannot drop an enum value.
    op.execute("DELETE FROM notification WHERE target_type = 'FEEDS'")
    for column_name in (
        "last_attempt_at",
        "last_error",
        "rejected_record_count",
        "rejected_records",
        "applied_document",
        "removal_hold",
        "confirmed_hold_id",
        "sent_alerts",
    ):
        op.drop_column("feed_status", column_name)
