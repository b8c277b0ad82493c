"""Add the notification target types PLAN_LIST, DOCUMENT and PILOT."""

from alembic import op

revision = "0016"
down_revision = "0015"

TARGET_TYPES = ("PLAN_LIST", "DOCUMENT", "PILOT")


def upgrade() -> None:
    for target_type in TARGET_TYPES:
        op.execute(f"ALTER TYPE notificationtargettype ADD VALUE IF NOT EXISTS '{target_type}'")
    _delete_reminders()


def downgrade() -> None:
    # PostgreSQL cannot drop an enum value.
    op.execute("UPDATE notification SET target_type = 'PROFILE' WHERE target_type = 'PLAN_LIST'")
    _delete_reminders()


def _delete_reminders() -> None:
    """An account deletion finds reminders by `target_id`, whose meaning this revision changes."""
    # The cast allows an enum value that an earlier revision added in the same transaction.
    op.execute("DELETE FROM notification WHERE kind::text = 'REMINDER'")
