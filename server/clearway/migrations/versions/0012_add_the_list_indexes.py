"""Add the indexes of the plan tabs, queue, overlaps, incidents and unread notifications."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

STATUSES_BY_TAB = {
    "upcoming": "'APPROVED', 'ACTIVE'",
    "pending": "'DRAFT', 'SUBMITTED'",
    "past": "'REJECTED', 'CANCELLED', 'COMPLETED'",
}


def upgrade() -> None:
    for tab, statuses in STATUSES_BY_TAB.items():
        op.create_index(
            f"ix_flight_plan_{tab}_order",
            "flight_plan",
            ["operator_id", "start", "id"],
            postgresql_include=["end", "creator_id", "pilot_id"],
            postgresql_where=sa.text(f"status IN ({statuses})"),
        )
    op.create_index(
        "ix_flight_plan_extent",
        "flight_plan",
        ["status", "start", "end", "west", "east", "south", "north"],
    )
    op.drop_index("ix_flight_plan_status_start")
    op.drop_index("ix_flight_plan_queue_order")
    op.create_index(
        "ix_flight_plan_queue_order",
        "flight_plan",
        ["submitted_at", "id"],
        postgresql_include=[
            "category",
            "ats_coordination",
            "needs_clearance",
            "operator_id",
            "reference",
            "purpose",
            "pilot",
        ],
        postgresql_where=sa.text("status = 'SUBMITTED'"),
    )
    op.create_index(
        "ix_flight_log_incident_order",
        "flight_log",
        ["operator_id", "actual_start", "id"],
        postgresql_where=sa.text("incident"),
    )
    op.create_index(
        "ix_notification_unread",
        "notification",
        ["user_id", "kind"],
        postgresql_where=sa.text("NOT read"),
    )


def downgrade() -> None:
    op.drop_index("ix_notification_unread")
    op.drop_index("ix_flight_log_incident_order")
    op.drop_index("ix_flight_plan_queue_order")
    op.create_index("ix_flight_plan_queue_order", "flight_plan", ["status", "submitted_at", "id"])
    op.create_index("ix_flight_plan_status_start", "flight_plan", ["status", "start"])
    op.drop_index("ix_flight_plan_extent")
    for tab in STATUSES_BY_TAB:
        op.drop_index(f"ix_flight_plan_{tab}_order")
