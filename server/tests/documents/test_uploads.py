import asyncio

import pytest

from tests.support.accounts import PNG, create_id


@pytest.fixture
async def owner_at_limit(users, monkeypatch):
    monkeypatch.setattr("clearway.documents.uploads.MAX_DOCUMENTS_PER_OPERATOR", 1)
    owner = await users.create_owner()
    await owner.create_document()
    return owner


async def test_upload_over_limit_is_refused_before_body_is_read(owner_at_limit):
    async def stream_body():
        yield b"unread"

    body = stream_body()

    response = await owner_at_limit.put(
        f"/documents/{create_id()}",
        content=body,
        headers={"Content-Type": "multipart/form-data; boundary=boundary"},
    )

    assert response.json()["fieldErrors"][0]["code"] == "tooManyDocuments"
    assert [chunk async for chunk in body] == [b"unread"]


async def test_concurrent_uploads_do_not_exceed_limit(owner_at_limit):
    [document_id] = await owner_at_limit.list_values("/documents")
    await owner_at_limit.delete(f"/documents/{document_id}")

    await asyncio.gather(owner_at_limit.upload_document(), owner_at_limit.upload_document())

    assert len(await owner_at_limit.list_values("/documents")) == 1


async def test_replacement_is_accepted_at_limit(owner_at_limit):
    [document_id] = await owner_at_limit.list_values("/documents")

    assert (await owner_at_limit.upload_document(document_id, content=PNG)).status_code == 200


async def test_malformed_document_id_is_refused(owner_at_limit):
    assert (await owner_at_limit.upload_document("not-a-uuid")).status_code == 422


async def test_replaced_pilot_document_stays_hidden_from_other_pilots(users):
    admin = await users.create_org_admin()
    pilot = await users.create_org_pilot(admin)
    other_pilot = await users.create_org_pilot(admin)
    document_id = await admin.create_document(type="other", pilotId=pilot.pilot_id)

    await admin.create_document(document_id=document_id, type="other", content=PNG)

    assert await other_pilot.list_values("/documents") == []
