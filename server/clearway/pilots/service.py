from datetime import date
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from clearway.database import count_rows
from clearway.errors import DomainError, ErrorCode, NotFoundError
from clearway.expiry import ExpiryStatus, get_expiry_status
from clearway.pilots.enums import PilotStatus
from clearway.pilots.membership import Member
from clearway.pilots.models import DroneAssignmentRow, PilotRow
from clearway.pilots.schemas import PilotRequest


def select_visible_pilots(member: Member) -> SelectOfScalar[PilotRow]:
    statement = select(PilotRow).where(
        PilotRow.operator_id == member.operator.id, PilotRow.is_listed
    )
    return statement if member.is_owner else statement.where(PilotRow.id == member.pilot.id)


async def get_pilot(session: AsyncSession, member: Member, pilot_id: UUID) -> PilotRow:
    statement = select_visible_pilots(member).where(PilotRow.id == pilot_id)
    pilot = (await session.exec(statement)).first()
    if pilot is None:
        raise NotFoundError("pilot", pilot_id)
    return pilot


async def count_other_pilots(session: AsyncSession, owner: Member) -> int:
    statement = select_visible_pilots(owner).where(
        PilotRow.id != owner.pilot.id, PilotRow.status != PilotStatus.REMOVED
    )
    return await count_rows(session, statement)


def get_certificate_status(pilot: PilotRow, today: date) -> ExpiryStatus | None:
    if pilot.cert_no is None or pilot.cert_expires is None:
        return None
    return get_expiry_status(pilot.cert_expires, today)


def require_current_pilot(pilot: PilotRow) -> None:
    if pilot.status == PilotStatus.REMOVED:
        raise DomainError(ErrorCode.INVALID_STATUS, f"pilot_id={pilot.id} has status=removed")


def update_pilot(pilot: PilotRow, request: PilotRequest) -> None:
    require_current_pilot(pilot)
    pilot.sqlmodel_update(request.model_dump(by_alias=False))


async def get_removable_pilot(session: AsyncSession, admin: Member, pilot_id: UUID) -> PilotRow:
    pilot = await get_pilot(session, admin, pilot_id)
    if pilot.id == admin.pilot.id:
        raise DomainError(ErrorCode.FORBIDDEN, f"pilot_id={pilot_id} is the operator's owner")
    return pilot


async def deactivate_pilot(session: AsyncSession, pilot: PilotRow) -> None:
    pilot.status = PilotStatus.REMOVED
    await delete_assignments(session, pilot)


async def delete_assignments(session: AsyncSession, pilot: PilotRow) -> None:
    await session.exec(
        delete(DroneAssignmentRow).where(col(DroneAssignmentRow.pilot_id) == pilot.id)
    )


async def anonymize_pilot(session: AsyncSession, pilot: PilotRow) -> None:
    """Keeps `user_id`, by which a closed operator's pilot exports their own flights."""
    pilot.invite_email = ""
    pilot.name = None
    pilot.phone = None
    pilot.cert_no = None
    pilot.cert_expires = None
    pilot.is_listed = False
    await deactivate_pilot(session, pilot)
