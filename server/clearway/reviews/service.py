"""What an approver reads about operators."""

from datetime import date

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.auth.models import UserRow
from clearway.documents.models import DocumentRow
from clearway.documents.serialization import serialize_documents
from clearway.operators.duplicates import list_duplicates
from clearway.operators.models import OperatorRow
from clearway.operators.service import IS_VISIBLE_TO_APPROVERS, serialize_operator
from clearway.pagination import fetch_page
from clearway.pilots.membership import is_own_operator
from clearway.pilots.models import PilotRow
from clearway.pilots.serialization import serialize_contact
from clearway.reviews.decisions import TRANSITIONS
from clearway.reviews.schemas import OperatorDetail, OperatorPage, OperatorQuery


async def list_operators(session: AsyncSession, query: OperatorQuery) -> OperatorPage:
    statement = select(OperatorRow).where(IS_VISIBLE_TO_APPROVERS)
    if query.status is not None:
        statement = statement.where(OperatorRow.status == query.status)
    if query.search is not None:
        columns = (OperatorRow.legal_name, OperatorRow.registration_no, UserRow.email)
        matches = [col(column).icontains(query.search, autoescape=True) for column in columns]
        statement = statement.join(UserRow).where(or_(*matches))
    operators, next_cursor = await fetch_page(
        session,
        statement,
        query,
        time_column=col(OperatorRow.submitted_at),
        id_column=col(OperatorRow.id),
    )
    return OperatorPage(items=list(map(serialize_operator, operators)), next_cursor=next_cursor)


async def get_operator_detail(
    session: AsyncSession, operator: OperatorRow, reviewer: UserRow, today: date
) -> OperatorDetail:
    owner_statement = select(PilotRow).where(
        PilotRow.operator_id == operator.id, PilotRow.user_id == operator.owner_user_id
    )
    owner = (await session.exec(owner_statement)).one()
    documents = await session.exec(
        select(DocumentRow)
        .where(DocumentRow.operator_id == operator.id)
        .order_by(col(DocumentRow.created_at), col(DocumentRow.id))
    )
    is_own = await is_own_operator(session, reviewer, operator)
    actions = [action for action in TRANSITIONS if TRANSITIONS[action].source == operator.status]
    return OperatorDetail(
        **operator.model_dump(),
        owner=serialize_contact(owner, today),
        documents=await serialize_documents(session, documents.all(), None, today),
        duplicates=list(map(serialize_operator, await list_duplicates(session, operator))),
        is_own_operator=is_own,
        available_actions=[] if is_own else actions,
    )
