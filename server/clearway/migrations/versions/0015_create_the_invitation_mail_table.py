"""Create the table that counts the emails of each invitation."""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_table(
        "invitation_mail",
        sa.Column("pilot_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("sent_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["pilot_id"], ["pilot.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("pilot_id", "request_id"),
    )


def downgrade() -> None:
    op.drop_table("invitation_mail")
