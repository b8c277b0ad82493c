"""Create the table of deleted accounts whose erasure is unfinished."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_table(
        "account_erasure",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("owned_operator_id", sa.Uuid(), nullable=True),
        sa.Column("pilot_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )


def downgrade() -> None:
    op.drop_table("account_erasure")
