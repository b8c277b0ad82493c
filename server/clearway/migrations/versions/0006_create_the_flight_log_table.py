"""Create the flight log table."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "flight_log",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=True, index=True),
        sa.Column("plan_reference", sqlmodel.AutoString(), nullable=True),
        sa.Column("purpose", sqlmodel.AutoString(), nullable=False),
        sa.Column("drone_id", sa.Uuid(), nullable=False),
        sa.Column("pilot_id", sa.Uuid(), nullable=False),
        sa.Column("drone", postgresql.JSONB(), nullable=False),
        sa.Column("pilot", postgresql.JSONB(), nullable=True),
        sa.Column("actual_start", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("actual_end", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("max_height_m", sa.Integer(), nullable=False),
        sa.Column("incident", sa.Boolean(), nullable=False),
        sa.Column("notes", sqlmodel.AutoString(), nullable=False),
        sa.Column("deviations", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("corrected_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["operator_id"], ["operator.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["plan_id"], ["flight_plan.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["drone_id"], ["drone.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["pilot_id"], ["pilot.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.Index(
            "ix_flight_log_operator_order",
            "operator_id",
            "actual_start",
            "id",
            postgresql_include=["drone_id", "pilot_id", "duration_s", "incident"],
        ),
        sa.Index("ix_flight_log_drone_order", "drone_id", "actual_start", "id"),
        sa.Index("ix_flight_log_pilot_order", "pilot_id", "actual_start", "id"),
    )


def downgrade() -> None:
    op.drop_table("flight_log")
