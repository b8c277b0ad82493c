"""Create the clearance, landing order and temporary zone tables."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0005"
down_revision = "0004"

STATUS = sa.Enum("PENDING", "GRANTED", "REFUSED", "EXPIRED", "REVOKED", name="clearancestatus")
CAUSE = sa.Enum(
    "AUTHORITY",
    "CLEARANCE_REVOKED",
    "ZONES_CHANGED",
    "OPERATOR_SUSPENDED",
    "PILOT_REMOVED",
    name="landingcause",
)
RESTRICTION = sa.Enum("PROHIBITED", "APPROVAL_REQUIRED", "CONDITIONAL", "INFO", name="restriction")


def upgrade() -> None:
    op.add_column("flight_plan", sa.Column("cleared_from", sqlmodel.UTCDateTime(), nullable=True))
    op.add_column(
        "flight_plan", sa.Column("log_count", sa.Integer(), nullable=False, server_default="0")
    )
    op.alter_column("flight_plan", "log_count", server_default=None)
    op.create_table(
        "clearance",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("requested_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("status", STATUS, nullable=False),
        sa.Column("valid_from", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("valid_until", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("reason", sqlmodel.AutoString(), nullable=True),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True, index=True),
        sa.Column("decided_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("revoker_id", sa.Uuid(), nullable=True, index=True),
        sa.Column("revoked_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["plan_id"], ["flight_plan.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["reviewer_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["revoker_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("plan_id", "sequence_number"),
        sa.Index("ix_clearance_queue_order", "status", "requested_at", "id"),
        sa.Index(
            "ix_clearance_open_plan",
            "plan_id",
            unique=True,
            postgresql_where=sa.text("status IN ('PENDING', 'GRANTED')"),
        ),
    )
    op.create_table(
        "landing_order",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("pilot_user_id", sa.Uuid(), nullable=True, index=True),
        sa.Column("issuer_id", sa.Uuid(), nullable=True, index=True),
        sa.Column("cause", CAUSE, nullable=False),
        sa.Column("reason", sqlmodel.AutoString(), nullable=True),
        sa.Column("zones", JSONB(), nullable=False),
        sa.Column("issued_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("acknowledged_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["plan_id"], ["flight_plan.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["pilot_user_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["issuer_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("plan_id", "sequence_number"),
    )
    op.create_table(
        "temporary_zone",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("area", JSONB(), nullable=False),
        sa.Column("lower_m", sa.Float(), nullable=False),
        sa.Column("upper_m", sa.Float(), nullable=False),
        sa.Column("start", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("end", sqlmodel.UTCDateTime(), nullable=False, index=True),
        sa.Column("restriction", RESTRICTION, nullable=False),
        sa.Column("reason", sqlmodel.AutoString(), nullable=False),
        sa.Column("publisher_id", sa.Uuid(), nullable=True, index=True),
        sa.Column("published_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("ended_by_id", sa.Uuid(), nullable=True, index=True),
        sa.Column("ended_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["publisher_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["ended_by_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
    )


def downgrade() -> None:
    for table_name in ("temporary_zone", "landing_order", "clearance"):
        op.drop_table(table_name)
    for enum in (STATUS, CAUSE, RESTRICTION):
        enum.drop(op.get_bind())
    op.drop_column("flight_plan", "log_count")
    op.drop_column("flight_plan", "cleared_from")
