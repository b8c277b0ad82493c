from typing import Annotated

from fastapi import Depends, Request

from clearway.auth.dependencies import UserDependency, is_write_request
from clearway.dependencies import SessionDependency
from clearway.errors import DomainError, ErrorCode
from clearway.pilots.membership import Member, find_member, require_member, require_owner


async def _find_member(
    request: Request, session: SessionDependency, user: UserDependency
) -> Member | None:
    return await find_member(session, user, for_update=is_write_request(request))


OptionalMemberDependency = Annotated[Member | None, Depends(_find_member)]


async def _get_member(member: OptionalMemberDependency) -> Member:
    return require_member(member)


MemberDependency = Annotated[Member, Depends(_get_member)]


async def _get_owner(member: MemberDependency) -> Member:
    require_owner(member)
    return member


async def _get_org_admin(member: MemberDependency) -> Member:
    if not member.is_org_admin:
        raise DomainError(ErrorCode.FORBIDDEN, f"user_id={member.user.id} owns no organization")
    return member


OwnerDependency = Annotated[Member, Depends(_get_owner)]
OrgAdminDependency = Annotated[Member, Depends(_get_org_admin)]
