"""Add the nonce from which a sign-in code is derived."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column("sign_in_code", sa.Column("nonce", sa.Uuid()))
    op.execute("UPDATE sign_in_code SET nonce = gen_random_uuid()")
    op.alter_column("sign_in_code", "nonce", nullable=False)


def downgrade() -> None:
    op.drop_column("sign_in_code", "nonce")
