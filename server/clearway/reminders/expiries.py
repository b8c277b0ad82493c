"""The documents and pilot certificates that expire soon, and the users who can renew them."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.documents.enums import DocumentType
from clearway.documents.models import DocumentRow
from clearway.notifications.enums import NotificationTargetType
from clearway.operators.models import OperatorRow
from clearway.pilots.enums import PilotStatus
from clearway.pilots.models import PilotRow

TEMPLATE_BY_DOCUMENT_TYPE = {
    DocumentType.OPERATOR_REGISTRATION: "registration_expiring",
    DocumentType.INSURANCE: "insurance_expiring",
    DocumentType.PILOT_COMPETENCY: "competency_expiring",
    DocumentType.AUTHORISATION: "authorisation_expiring",
    DocumentType.OTHER: "document_expiring",
}
# An operator can have several unrelated documents of these types, which the file name identifies.
MULTIPLE_INSTANCE_TYPES = (DocumentType.AUTHORISATION, DocumentType.OTHER)


@dataclass(frozen=True)
class Expiry:
    subject_type: NotificationTargetType
    subject_id: UUID
    expiry_date: date
    user_ids: set[UUID]
    template: str
    # The document's file name or the pilot's name.
    name: str


async def list_document_expiries(
    session: AsyncSession, first_date: date, last_date: date
) -> list[Expiry]:
    # A pilot can renew only this type, so other documents are joined to no pilot.
    is_personal = col(DocumentRow.type) == DocumentType.PILOT_COMPETENCY
    rows = await session.exec(
        select(DocumentRow, OperatorRow, PilotRow)
        .join(OperatorRow, col(DocumentRow.operator_id) == OperatorRow.id)
        .outerjoin(PilotRow, is_personal & (col(DocumentRow.pilot_id) == PilotRow.id))
        .where(
            col(DocumentRow.expires_at).between(first_date, last_date),
            ~_build_renewed_filter(),
            or_(~is_personal, PilotRow.status == PilotStatus.ACTIVE),
            # The certificate's own reminder covers a pilot's document with the same date.
            col(PilotRow.cert_expires).is_distinct_from(DocumentRow.expires_at),
        )
    )
    return [
        Expiry(
            subject_type=NotificationTargetType.DOCUMENT,
            subject_id=document.id,
            expiry_date=document.expires_at,
            user_ids=_get_recipient_ids(operator, pilot),
            template=TEMPLATE_BY_DOCUMENT_TYPE[document.type],
            name=document.file_name,
        )
        for document, operator, pilot in rows
        if document.expires_at is not None
    ]


async def list_certificate_expiries(
    session: AsyncSession, first_date: date, last_date: date
) -> list[Expiry]:
    rows = await session.exec(
        select(PilotRow, OperatorRow)
        .join(OperatorRow)
        .where(
            col(PilotRow.cert_expires).between(first_date, last_date),
            PilotRow.status == PilotStatus.ACTIVE,
        )
    )
    return [
        Expiry(
            subject_type=NotificationTargetType.PILOT,
            subject_id=pilot.id,
            expiry_date=pilot.cert_expires,
            user_ids=_get_recipient_ids(operator, pilot),
            template="certificate_expiring",
            name=pilot.name or pilot.invite_email,
        )
        for pilot, operator in rows
        if pilot.cert_expires is not None
    ]


def _build_renewed_filter() -> ColumnElement[bool]:
    """Match the documents that have a successor with a later expiry date, or with none."""
    renewal = aliased(DocumentRow)
    renewals = select(renewal.id).where(
        renewal.operator_id == DocumentRow.operator_id,
        renewal.type == DocumentRow.type,
        or_(
            renewal.type != DocumentType.PILOT_COMPETENCY, renewal.pilot_id == DocumentRow.pilot_id
        ),
        or_(
            col(renewal.type).not_in(MULTIPLE_INSTANCE_TYPES),
            renewal.file_name == DocumentRow.file_name,
        ),
        col(renewal.expires_at).is_(None) | (col(renewal.expires_at) > col(DocumentRow.expires_at)),
    )
    return renewals.exists()


def _get_recipient_ids(operator: OperatorRow, pilot: PilotRow | None) -> set[UUID]:
    user_ids = (operator.owner_user_id, pilot.user_id if pilot else None)
    return {user_id for user_id in user_ids if user_id is not None}
