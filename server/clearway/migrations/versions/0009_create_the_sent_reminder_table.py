"""Create the sent reminder table and the notification kind of reminders."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "sent_reminder",
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=False),
        sa.Column("lead_days", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("subject_id", "expiry_date"),
    )
    op.execute("ALTER TYPE notificationkind ADD VALUE IF NOT EXISTS 'REMINDER'")


def downgrade() -> None:
    # PostgreSQL cannot drop an enum value.
    op.execute("DELETE FROM notification WHERE kind = 'REMINDER'")
    op.drop_table("sent_reminder")
