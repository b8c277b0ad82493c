from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import BigInteger, Field, SQLModel

from clearway.translations import Language


class UserRow(SQLModel, table=True):
    """The user's operator and other roles are derived from their active pilot record."""

    __tablename__ = "user_account"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    language: Language
    is_approver: bool = Field(default=False, index=True)
    created_at: datetime


class UserSessionRow(SQLModel, table=True):
    __tablename__ = "user_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class SignInCodeRow(SQLModel, table=True):
    """One delivery of a code. Only an email's row with the highest `id` can be redeemed.

    The rows of one code have the same `nonce`, `failure_count` and `is_used`.
    """

    __tablename__ = "sign_in_code"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    email: str = Field(index=True)
    client_address: str = Field(index=True)
    # With the signing secret, it yields the code again for a repeated request.
    nonce: UUID
    code_hash: str
    failure_count: int = 0
    is_used: bool = False
    created_at: datetime


class SignInFailureRow(SQLModel, table=True):
    """One wrong code. It outlives the code's row, for the daily limit."""

    __tablename__ = "sign_in_failure"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(index=True)
    created_at: datetime
