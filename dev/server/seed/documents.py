from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from fastapi import UploadFile

from clearway.documents.enums import DocumentType
from clearway.documents.schemas import DocumentRequest
from clearway.documents.uploads import save_document
from clearway.pilots.membership import Member
from dev.server.seed.models import SampleDocument
from dev.server.seed.pdf import render_pdf
from dev.server.seed.seeder import Seeder

TITLES = {
    DocumentType.OPERATOR_REGISTRATION: "Operator registration",
    DocumentType.INSURANCE: "Insurance certificate",
    DocumentType.PILOT_COMPETENCY: "Remote pilot certificate",
    DocumentType.AUTHORISATION: "Operational authorization",
}


async def seed_document(seeder: Seeder, member: Member, sample: SampleDocument) -> None:
    title = TITLES[sample.type]
    expiry_date = seeder.today + timedelta(days=sample.days_until_expiry)
    fields = {
        "Holder": member.operator.legal_name,
        "Operator number": member.operator.registration_no,
        "Valid until": f"{expiry_date.day} {expiry_date:%B %Y}",
    }
    file_name = f"{title.lower().replace(' ', '-')}.pdf"
    file = UploadFile(BytesIO(render_pdf(title, fields)), filename=file_name)
    request = DocumentRequest(file=file, type=sample.type, expires_at=expiry_date)
    file_storage = seeder.context.gateways.file_storage
    await save_document(seeder.session, file_storage, member, uuid4(), request, seeder.now)
