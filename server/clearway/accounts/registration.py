"""Creation and editing of a user's own operator."""

from datetime import datetime
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.errors import NotFoundError, create_field_error
from clearway.operators.enums import OperatorStatus, OperatorType
from clearway.operators.models import OperatorRow
from clearway.operators.schemas import OperatorRequest
from clearway.operators.service import require_operator_status
from clearway.pilots.enums import PilotStatus
from clearway.pilots.membership import Member, find_member, require_owner
from clearway.pilots.models import PilotRow
from clearway.pilots.service import count_other_pilots


async def save_registration(
    session: AsyncSession, user: UserRow, request: OperatorRequest, now: datetime
) -> Member:
    member = await find_member(session, user, for_update=True)
    if member is not None:
        require_owner(member)
    stored_operator = await session.get(OperatorRow, request.id)
    if stored_operator is not None and stored_operator.owner_user_id != user.id:
        raise NotFoundError("operator", request.id)
    if member is None:
        return await _create_registration(session, user, request, now)
    await _update_registration(session, member, request)
    return member


async def _create_registration(
    session: AsyncSession, user: UserRow, request: OperatorRequest, now: datetime
) -> Member:
    operator = OperatorRow(owner_user_id=user.id, **request.model_dump(by_alias=False))
    session.add(operator)
    await session.flush()
    pilot = PilotRow(
        id=uuid4(),
        operator_id=operator.id,
        user_id=user.id,
        invite_email=user.email,
        name=_get_default_pilot_name(operator),
        status=PilotStatus.ACTIVE,
        created_at=now,
    )
    session.add(pilot)
    return Member(user, operator, pilot)


async def _update_registration(
    session: AsyncSession, owner: Member, request: OperatorRequest
) -> None:
    operator = owner.operator
    values = request.model_dump(by_alias=False, exclude={"id"})
    if operator.model_dump(include=set(values)) == values:
        return
    require_operator_status(operator, OperatorStatus.DRAFT)
    if request.type == OperatorType.INDIVIDUAL and await count_other_pilots(session, owner):
        detail = "type=individual requires an operator without other pilots"
        raise create_field_error("type", "organizationHasPilots", detail)
    has_default_pilot_name = owner.pilot.name == _get_default_pilot_name(operator)
    operator.sqlmodel_update(values)
    operator.version += 1
    if has_default_pilot_name:
        owner.pilot.name = _get_default_pilot_name(operator)


def _get_default_pilot_name(operator: OperatorRow) -> str | None:
    return operator.legal_name if operator.type == OperatorType.INDIVIDUAL else None
