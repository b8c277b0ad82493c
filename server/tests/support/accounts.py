"""Signed-in API clients. Only their users and sessions bypass the API."""

from uuid import uuid4

from httpx import ASGITransport, AsyncClient

from clearway.auth.sessions import create_session_token
from clearway.auth.users import get_or_create_user
from clearway.context import get_app_context

PDF = b"%PDF-1.7\nsample"
PNG = b"\x89PNG\r\n\x1a\nsample"
JPEG = b"\xff\xd8\xff\xe0sample"
REGISTRATION = {
    "type": "individual",
    "legalName": "Sample Operator",
    "registrationNo": "OP-1",
    "country": "LU",
}
DRONE = {
    "name": "Survey",
    "manufacturer": "Sample",
    "model": "One",
    "serial": "SN1",
    "classMark": "C1",
    "massG": 720,
}
PILOT = {
    "name": "Sample Pilot",
    "phone": "+352 000 000",
    "certNo": "RP-1",
    "certExpires": "2030-01-01",
}


def create_id():
    return str(uuid4())


def read_body(response):
    assert response.is_success, response.text
    return response.json()


class UserClient(AsyncClient):
    def __init__(self, app, email, token):
        super().__init__(
            transport=ASGITransport(app),
            base_url="http://testserver",
            headers={"Authorization": f"Bearer {token}"},
        )
        self.email = email
        self.token = token
        self.operator_id = create_id()
        self.pilot_id = None

    async def get_account(self):
        return read_body(await self.get("/account"))

    async def list_values(self, path, field="id", **query):
        return [item[field] for item in read_body(await self.get(path, params=query))["items"]]

    async def save_registration(self, **fields):
        return await self.put("/operator", json={"id": self.operator_id, **REGISTRATION, **fields})

    async def create_drone(self):
        body = DRONE | {"serial": create_id()}
        return read_body(await self.put(f"/drones/{create_id()}", json=body))["id"]

    async def invite_pilot(self, email, **fields):
        return await self.post("/pilots", json={"id": create_id(), "inviteEmail": email, **fields})

    async def upload_document(self, document_id=None, content=PDF, **fields):
        return await self.put(
            f"/documents/{document_id or create_id()}",
            data={"type": "insurance", **fields},
            files={"file": ("policy.pdf", content, "application/pdf")},
        )

    async def create_document(self, **fields):
        return read_body(await self.upload_document(**fields))["id"]

    async def decide_operator(self, owner, action, **fields):
        version = (await owner.get_account())["operator"]["version"]
        body = {"expectedVersion": version, "reason": "Sample reason", **fields}
        return await self.post(f"/operators/{owner.operator_id}/{action}", json=body)


class UserFactory:
    def __init__(self, app):
        self._app = app

    async def create_user(self, email=None, is_approver=False):
        context = get_app_context(self._app)
        email = email or f"{create_id()}@example.org"
        now = context.gateways.clock.now()
        async with context.database.create_session() as session:
            user = await get_or_create_user(session, email=email, now=now)
            user.is_approver = is_approver
            token = create_session_token(
                session, user=user, signing_secret=context.settings.signing_secret, now=now
            )
            await session.commit()
        return UserClient(self._app, email, token)

    async def create_owner(self, is_approver=False, **fields):
        owner = await self.create_user(is_approver=is_approver)
        read_body(await owner.save_registration(**fields))
        return owner

    async def create_submitted_owner(self, **fields):
        owner = await self.create_owner(**fields)
        read_body(await owner.post("/operator/submit"))
        return owner

    async def create_org_admin(self):
        return await self.create_submitted_owner(type="organization", registrationNo=uuid4().hex)

    async def create_org_pilot(self, admin):
        pilot = await self.create_user()
        pilot.pilot_id = read_body(await admin.invite_pilot(pilot.email))["id"]
        read_body(await pilot.post(f"/pilots/{pilot.pilot_id}/accept"))
        return pilot
