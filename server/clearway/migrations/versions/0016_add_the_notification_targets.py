"""Add the notification target types PLAN_LIST, DOCUMENT and PILOT."""

from alembic import op

revision = "0016"
down_revision = "0015"

TARGET_TYPES = ("PLAN_LIST", "DOCUMENT", "PILOT")


def upgrade() -> None:
    for target_type in TARGET_TYPES:
        op.execute(f"ALTER TYPE notificationtargettype ADD VALUE IF NOT EXISTS '{target_type}'")


def downgrade() -> None:
    # PostgreSQL cannot drop an enum value.
    op.execute(
        "UPDATE notification SET target_type = 'PROFILE'"
        " WHERE target_type IN ('PLAN_LIST', 'DOCUMENT', 'PILOT')"
    )
