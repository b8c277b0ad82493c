"""Create the zone tables."""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "feed_status",
        sa.Column("feed_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("last_success_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("zone_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("has_unreadable_zones", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("feed_id"),
    )
    op.create_table(
        "zone_revision",
        sa.Column("number", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("cursor", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("number"),
        sa.UniqueConstraint("cursor"),
    )
    op.create_table(
        "zone",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("feed_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("key", sqlmodel.AutoString(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("content_json", sqlmodel.AutoString(), nullable=False),
        sa.Column("content_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("intervals_expanded_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("source_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("is_restricting", sa.Boolean(), nullable=False),
        sa.Column("valid_to", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["revision"], ["zone_revision.number"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("feed_id", "key"),
    )
    op.create_index(op.f("ix_zone_revision"), "zone", ["revision"], unique=False)
    op.create_table(
        "zone_revision_counter",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.CheckConstraint("id = 1", name="zone_revision_counter_single_row"),
        sa.ForeignKeyConstraint(["revision"], ["zone_revision.number"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.execute("INSERT INTO zone_revision (number, cursor) VALUES (0, gen_random_uuid())")
    op.execute("INSERT INTO zone_revision_counter (id, revision) VALUES (1, 0)")


def downgrade() -> None:
    op.drop_table("zone_revision_counter")
    op.drop_index(op.f("ix_zone_revision"), table_name="zone")
    op.drop_table("zone")
    op.drop_table("zone_revision")
    op.drop_table("feed_status")
