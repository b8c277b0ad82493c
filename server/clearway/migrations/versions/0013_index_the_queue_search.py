"""Add the lower-cased search fields to the queue's index."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    _replace_queue_index(
        "lower(reference)",
        "lower(replace(reference, '-', ''))",
        "lower(purpose)",
        "lower(pilot ->> 'name')",
    )


def downgrade() -> None:
    _replace_queue_index()


def _replace_queue_index(*expressions: str) -> None:
    op.drop_index("ix_flight_plan_queue_order")
    op.create_index(
        "ix_flight_plan_queue_order",
        "flight_plan",
        ["submitted_at", "id", *map(sa.text, expressions)],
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
