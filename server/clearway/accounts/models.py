from uuid import UUID

from sqlalchemy import ARRAY, Column, Uuid
from sqlmodel import Field, SQLModel


class ErasureRow(SQLModel, table=True):
    """A deleted account that has more records than its request erased."""

    __tablename__ = "account_erasure"

    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", primary_key=True)
    # Without foreign keys, because the erasure must outlast a purge of the operator.
    owned_operator_id: UUID | None
    pilot_ids: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
