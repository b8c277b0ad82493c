"""Add the clearance status ENDED, and end the clearances of completed plans."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"

PREVIOUS_STATUSES = ("PENDING", "GRANTED", "REFUSED", "EXPIRED", "REVOKED")


def upgrade() -> None:
    _replace_status_type(*PREVIOUS_STATUSES, "ENDED")
    op.execute("""
        UPDATE clearance SET status = 'ENDED', valid_until = plan_event.occurred_at
        FROM plan_event
        WHERE plan_event.plan_id = clearance.plan_id
            AND plan_event.to_status = 'COMPLETED'
            AND clearance.status = 'GRANTED'
    """)


def downgrade() -> None:
    op.execute("UPDATE clearance SET status = 'GRANTED' WHERE status = 'ENDED'")
    _replace_status_type(*PREVIOUS_STATUSES)


def _replace_status_type(*statuses: str) -> None:
    """A value added with ALTER TYPE could not be used in the same transaction."""
    op.drop_index("ix_clearance_open_plan")
    op.execute("ALTER TYPE clearancestatus RENAME TO previous_clearancestatus")
    status_type = sa.Enum(*statuses, name="clearancestatus")
    status_type.create(op.get_bind())
    op.alter_column(
        "clearance", "status", type_=status_type, postgresql_using="status::text::clearancestatus"
    )
    op.execute("DROP TYPE previous_clearancestatus")
    op.create_index(
        "ix_clearance_open_plan",
        "clearance",
        ["plan_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('PENDING', 'GRANTED')"),
    )
