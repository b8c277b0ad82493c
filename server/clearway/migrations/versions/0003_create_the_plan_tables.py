"""Create the plan tables."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "flight_plan",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reference", sqlmodel.AutoString(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=True),
        sa.Column("area", JSONB(), nullable=False),
        sa.Column("west", sa.Float(), nullable=False),
        sa.Column("south", sa.Float(), nullable=False),
        sa.Column("east", sa.Float(), nullable=False),
        sa.Column("north", sa.Float(), nullable=False),
        sa.Column("max_height_m", sa.Float(), nullable=False),
        sa.Column("start", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("end", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column(
            "category", sa.Enum("OPEN", "SPECIFIC", "CERTIFIED", name="category"), nullable=False
        ),
        sa.Column("purpose", sqlmodel.AutoString(), nullable=False),
        sa.Column("notes", sqlmodel.AutoString(), nullable=False),
        sa.Column("drone_id", sa.Uuid(), nullable=True),
        sa.Column("pilot_id", sa.Uuid(), nullable=True),
        sa.Column("drone", JSONB(), nullable=True),
        sa.Column("pilot", JSONB(), nullable=True),
        sa.Column(
            "verdict",
            sa.Enum("ALLOWED", "APPROVAL_REQUIRED", "PROHIBITED", name="verdict"),
            nullable=True,
        ),
        sa.Column("ats_coordination", sa.Boolean(), nullable=False),
        sa.Column("needs_clearance", sa.Boolean(), nullable=False),
        sa.Column("zones", JSONB(), nullable=False),
        sa.Column("zone_revision", sa.Integer(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "DRAFT",
                "SUBMITTED",
                "APPROVED",
                "REJECTED",
                "CANCELLED",
                "ACTIVE",
                "COMPLETED",
                name="planstatus",
            ),
            nullable=False,
        ),
        sa.Column(
            "status_reason",
            sa.Enum(
                "STALE_DATA",
                "ZONES_CHANGED",
                "ZONE_PROHIBITED",
                "OPERATOR_SUSPENDED",
                "PILOT_REMOVED",
                "DRONE_ARCHIVED",
                "ACCOUNT_DELETED",
                "EXPIRED",
                name="planstatusreason",
            ),
            nullable=True,
        ),
        sa.Column("conditions", sqlmodel.AutoString(), nullable=True),
        sa.Column("reject_reason", sqlmodel.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("submitted_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["creator_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["drone_id"], ["drone.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["operator_id"], ["operator.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["pilot_id"], ["pilot.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("reference"),
    )
    op.create_index(op.f("ix_flight_plan_creator_id"), "flight_plan", ["creator_id"], unique=False)
    op.create_index(op.f("ix_flight_plan_drone_id"), "flight_plan", ["drone_id"], unique=False)
    op.create_index(
        "ix_flight_plan_operator_order",
        "flight_plan",
        ["operator_id", "status", "start", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_flight_plan_pilot_id"), "flight_plan", ["pilot_id"], unique=False)
    op.create_index(
        "ix_flight_plan_queue_order", "flight_plan", ["status", "submitted_at", "id"], unique=False
    )
    op.create_index("ix_flight_plan_status_start", "flight_plan", ["status", "start"], unique=False)
    op.create_table(
        "plan_event",
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "from_status",
            sa.Enum(
                "DRAFT",
                "SUBMITTED",
                "APPROVED",
                "REJECTED",
                "CANCELLED",
                "ACTIVE",
                "COMPLETED",
                name="planstatus",
            ),
            nullable=False,
        ),
        sa.Column(
            "to_status",
            sa.Enum(
                "DRAFT",
                "SUBMITTED",
                "APPROVED",
                "REJECTED",
                "CANCELLED",
                "ACTIVE",
                "COMPLETED",
                name="planstatus",
            ),
            nullable=False,
        ),
        sa.Column(
            "actor", sa.Enum("OWNER", "AUTHORITY", "SYSTEM", name="planactor"), nullable=False
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "STALE_DATA",
                "ZONES_CHANGED",
                "ZONE_PROHIBITED",
                "OPERATOR_SUSPENDED",
                "PILOT_REMOVED",
                "DRONE_ARCHIVED",
                "ACCOUNT_DELETED",
                "EXPIRED",
                name="planstatusreason",
            ),
            nullable=True,
        ),
        sa.Column("note", sqlmodel.AutoString(), nullable=True),
        sa.Column("zone_revision", sa.Integer(), nullable=True),
        sa.Column("occurred_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["plan_id"], ["flight_plan.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("plan_id", "version"),
    )
    op.create_index(op.f("ix_plan_event_actor_id"), "plan_event", ["actor_id"], unique=False)


def downgrade() -> None:
    op.drop_table("plan_event")
    op.drop_table("flight_plan")
    op.execute("DROP TYPE category, planactor, planstatus, planstatusreason, verdict")
