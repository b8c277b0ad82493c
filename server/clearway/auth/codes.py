"""One-time sign-in codes and their limits."""

import asyncio
import hmac
from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import SignInCodeRow, SignInFailureRow
from clearway.database import acquire_advisory_lock
from clearway.errors import DomainError, ErrorCode
from clearway.gateways.mail import MailError, MailSender
from clearway.mail.catalogue import MailTemplate, render_mail
from clearway.rate_limits import RateLimit, enforce_rate_limit
from clearway.translations import Language

CODE_LENGTH = 6
CODE_LIFETIME_MIN = 10
MAX_ATTEMPTS_PER_CODE = 5
SEND_LIMIT = RateLimit("codes per email", 5, timedelta(hours=1), col(SignInCodeRow.created_at))
FAILURE_LIMIT = RateLimit(
    "wrong codes per email", 10, timedelta(days=1), col(SignInFailureRow.created_at)
)

# Guests trigger hashing, so it takes 19 MiB and one core instead of the default 64 MiB and four.
CODE_HASHER = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


async def send_code(
    session: AsyncSession,
    mail_sender: MailSender,
    *,
    email: str,
    language: Language,
    client_address: str,
    max_count_per_address: int,
    signing_secret: str,
    now: datetime,
) -> None:
    """Mail the email's redeemable code again, or a new one if it has none.

    Commits first, so that no lock or connection is held during delivery.
    """
    await _enforce_send_limits(session, email, client_address, max_count_per_address, now)
    current_row = await _find_redeemable_code(session, email, now)
    nonce = current_row.nonce if current_row else uuid4()
    code = _derive_code(nonce, signing_secret)
    code_hash = await asyncio.to_thread(CODE_HASHER.hash, code)
    code_row = SignInCodeRow(
        email=email,
        client_address=client_address,
        nonce=nonce,
        code_hash=code_hash,
        failure_count=current_row.failure_count if current_row else 0,
        created_at=now,
    )
    session.add(code_row)
    await session.commit()

    mail = render_mail(
        MailTemplate.SIGN_IN_CODE, email, language, code=code, lifetime_min=CODE_LIFETIME_MIN
    )
    try:
        await mail_sender.send_mail(mail)
    except MailError:
        await session.delete(code_row)
        await session.commit()
        raise


async def redeem_code(session: AsyncSession, *, email: str, code: str, now: datetime) -> None:
    """Mark the email's current code as used. A wrong `code` commits the failure and raises."""
    await _lock_email(session, email, now)
    code_row = await _find_redeemable_code(session, email, now)
    if code_row is not None:
        code_update = update(SignInCodeRow).filter_by(email=email, nonce=code_row.nonce)
        if await asyncio.to_thread(_matches_hash, code, code_row.code_hash):
            await session.exec(code_update.values(is_used=True))
            return
        await session.exec(code_update.values(failure_count=code_row.failure_count + 1))
        session.add(SignInFailureRow(email=email, created_at=now))
        await session.commit()
    raise DomainError(ErrorCode.INVALID_CODE, "code is wrong, used, expired or out of attempts")


async def delete_expired_codes(session: AsyncSession, now: datetime) -> None:
    """Delete the codes and failures that no limit counts any longer."""
    for table, limit in ((SignInCodeRow, SEND_LIMIT), (SignInFailureRow, FAILURE_LIMIT)):
        await session.exec(delete(table).where(limit.time_column <= now - limit.window))


async def _lock_email(session: AsyncSession, email: str, now: datetime) -> None:
    """Serialize the sign-in requests of `email`, and refuse them at `FAILURE_LIMIT`."""
    await acquire_advisory_lock(session, f"sign_in_email:{email}")
    await enforce_rate_limit(session, FAILURE_LIMIT, col(SignInFailureRow.email) == email, now)


async def _enforce_send_limits(
    session: AsyncSession,
    email: str,
    client_address: str,
    max_count_per_address: int,
    now: datetime,
) -> None:
    await _lock_email(session, email, now)
    await enforce_rate_limit(session, SEND_LIMIT, col(SignInCodeRow.email) == email, now)

    address_limit = replace(SEND_LIMIT, name="codes per address", max_count=max_count_per_address)
    await acquire_advisory_lock(session, f"sign_in_address:{client_address}")
    await enforce_rate_limit(
        session, address_limit, col(SignInCodeRow.client_address) == client_address, now
    )


async def _find_redeemable_code(
    session: AsyncSession, email: str, now: datetime
) -> SignInCodeRow | None:
    statement = select(SignInCodeRow).where(SignInCodeRow.email == email)
    code_row = (await session.exec(statement.order_by(col(SignInCodeRow.id).desc()))).first()
    if code_row is None or code_row.is_used or code_row.failure_count >= MAX_ATTEMPTS_PER_CODE:
        return None
    return code_row if now < code_row.created_at + timedelta(minutes=CODE_LIFETIME_MIN) else None


def _derive_code(nonce: UUID, signing_secret: str) -> str:
    digest = hmac.digest(signing_secret.encode(), f"sign_in_code:{nonce}".encode(), "sha256")
    return str(int.from_bytes(digest) % 10**CODE_LENGTH).zfill(CODE_LENGTH)


def _matches_hash(code: str, code_hash: str) -> bool:
    try:
        return CODE_HASHER.verify(code_hash, code)
    except VerifyMismatchError:
        return False
