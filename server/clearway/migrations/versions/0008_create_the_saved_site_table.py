"""Create the saved site table and the target type of its alerts."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "saved_site",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("area", postgresql.JSONB(), nullable=False),
        sa.Column("west", sa.Float(), nullable=False),
        sa.Column("south", sa.Float(), nullable=False),
        sa.Column("east", sa.Float(), nullable=False),
        sa.Column("north", sa.Float(), nullable=False),
        sa.Column("max_height_m", sa.Float(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.execute("ALTER TYPE notificationtargettype ADD VALUE IF NOT EXISTS 'SITE'")


def downgrade() -> None:
    # PostgreSQL cannot drop an enum value.
    op.execute("DELETE FROM notification WHERE target_type = 'SITE'")
    op.execute("DELETE FROM notification WHERE template = 'site_zone_changed'")
    op.drop_table("saved_site")
