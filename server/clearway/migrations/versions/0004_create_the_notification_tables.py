"""Create the notification and message tables."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"

KIND = sa.Enum("PLAN_STATUS", "CLEARANCE", "ZONE_CRITICAL", "MESSAGE", name="notificationkind")
TARGET_TYPE = sa.Enum(
    "PLAN", "PLAN_REVIEW", "MESSAGES", "ZONE", "PROFILE", name="notificationtargettype"
)
CHANNEL = sa.Enum("PUSH", "EMAIL", name="deliverychannel")
PLATFORM = sa.Enum("IOS", "ANDROID", name="pushplatform")


def upgrade() -> None:
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", KIND, nullable=False),
        sa.Column("template", sqlmodel.AutoString(), nullable=False),
        sa.Column("parameters", postgresql.JSONB(), nullable=False),
        sa.Column("target_type", TARGET_TYPE, nullable=False),
        sa.Column("target_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("sent_at", sqlmodel.UTCDateTime(), nullable=False, index=True),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.Index("ix_notification_user_id_sent_at", "user_id", "sent_at", "id"),
    )
    op.create_table(
        "notification_delivery",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("channel", CHANNEL, nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sqlmodel.UTCDateTime(), nullable=False, index=True),
        sa.ForeignKeyConstraint(["notification_id"], ["notification.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "push_token",
        sa.Column("token", sqlmodel.AutoString(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("platform", PLATFORM, nullable=False),
        sa.ForeignKeyConstraint(["session_id"], ["user_session.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("token"),
        sa.UniqueConstraint("session_id"),
    )
    op.create_table(
        "message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True, index=True),
        sa.Column("sender_pilot_id", sa.Uuid(), nullable=True, index=True),
        sa.Column("is_from_authority", sa.Boolean(), nullable=False),
        sa.Column("body", sqlmodel.AutoString(), nullable=False),
        sa.Column("sent_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("read_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["plan_id"], ["flight_plan.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["sender_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["sender_pilot_id"], ["pilot.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
        sa.Index("ix_message_plan_id_sent_at", "plan_id", "sent_at", "id"),
    )
    op.create_index("ix_user_account_is_approver", "user_account", ["is_approver"])
    op.execute("""
        CREATE FUNCTION broadcast_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM pg_notify(
                'broadcasts', json_build_object('type', 'session_end', 'session_id', OLD.id)::text
            );
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER broadcast_session_end AFTER DELETE ON user_session
        FOR EACH ROW EXECUTE FUNCTION broadcast_session_end()
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION broadcast_session_end CASCADE")
    op.drop_index("ix_user_account_is_approver")
    for table_name in ("message", "push_token", "notification_delivery", "notification"):
        op.drop_table(table_name)
    for enum in (KIND, TARGET_TYPE, CHANNEL, PLATFORM):
        enum.drop(op.get_bind())
