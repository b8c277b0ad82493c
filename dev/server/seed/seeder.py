from dataclasses import dataclass
from datetime import date, datetime
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.auth.users import find_user, get_or_create_user
from clearway.context import AppContext
from clearway.pilots.membership import Member, find_member


@dataclass(frozen=True)
class Seeder:
    """The transaction that receives sample records. Its creator commits it."""

    session: AsyncSession
    context: AppContext
    # Added to every sample email, so that the same sample can be stored more than once.
    subaddress: str | None = None

    @property
    def now(self) -> datetime:
        return self.context.gateways.clock.now()

    @property
    def today(self) -> date:
        return self.now.astimezone(self.context.country_config.time_zone).date()

    def resolve_email(self, sample_email: str) -> str:
        return (
            sample_email.replace("@", f"+{self.subaddress}@") if self.subaddress else sample_email
        )

    def resolve_registration_no(self, sample_number: str) -> str:
        """Vary a repeated sample's number, which only one active operator may have."""
        return f"{sample_number[:3]}{uuid4().hex[:13]}" if self.subaddress else sample_number

    async def get_or_create_user(self, sample_email: str) -> UserRow:
        email = self.resolve_email(sample_email)
        return await get_or_create_user(self.session, email=email, now=self.now)

    async def find_member(self, sample_email: str) -> Member | None:
        user = await find_user(self.session, self.resolve_email(sample_email))
        return None if user is None else await find_member(self.session, user, for_update=True)
