from datetime import timedelta
from unittest.mock import Mock

import pytest

from clearway.documents.file_inspection import MAX_FILE_SIZE_BYTES
from tests.support.accounts import JPEG, PDF, PNG, create_id
from tests.support.responses import list_field_errors

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


class OversizedBody:
    sent_size_mib = 0

    async def __aiter__(self):
        yield b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        for _ in range(100):
            self.sent_size_mib += 1
            yield bytes(1024 * 1024)


@pytest.fixture
async def owner(users):
    return await users.create_owner(type="organization")


@pytest.fixture
def read_stored_files(settings):
    return lambda: [path.read_bytes() for path in settings.upload_directory.glob("*")]


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [(PDF, "application/pdf"), (PNG, "image/png"), (JPEG, "image/jpeg")],
)
async def test_content_type_comes_from_content(owner, content, expected_type):
    document_id = await owner.create_document(content=content)

    response = await owner.get(f"/documents/{document_id}/file")

    assert (response.headers["Content-Type"], response.content) == (expected_type, content)


async def test_file_at_size_limit_is_accepted(owner):
    assert (await owner.upload_document(content=PDF.ljust(MAX_FILE_SIZE_BYTES))).status_code == 200


@pytest.mark.parametrize(
    ("prefix", "size_bytes", "expected_code"),
    [
        (b"", 0, "fileEmpty"),
        (b"<html>", 100, "unsupportedFileType"),
        (PDF, MAX_FILE_SIZE_BYTES + 1, "fileTooLarge"),
    ],
)
async def test_rejected_replacement_keeps_only_old_file(
    owner, read_stored_files, prefix, size_bytes, expected_code
):
    document_id = await owner.create_document()

    response = await owner.upload_document(document_id, prefix.ljust(size_bytes))

    assert (response.json()["code"], read_stored_files()) == (expected_code, [PDF])


async def test_storage_failure_keeps_only_old_file(owner, read_stored_files, monkeypatch):
    document_id = await owner.create_document()
    monkeypatch.setattr("os.fsync", Mock(side_effect=OSError))

    response = await owner.upload_document(document_id, PNG)

    assert (response.json()["code"], read_stored_files()) == ("storageUnavailable", [PDF])


async def test_replacement_deletes_old_file(owner, read_stored_files):
    await owner.upload_document(await owner.create_document(), PNG)

    assert read_stored_files() == [PNG]


async def test_retried_upload_changes_nothing(owner, clock):
    document = (await owner.upload_document()).json()
    clock.advance_time(timedelta(minutes=1))

    assert (await owner.upload_document(document["id"])).json() == document


async def test_oversized_upload_is_aborted_while_streaming(owner):
    body = OversizedBody()

    response = await owner.put(f"/documents/{create_id()}", content=body, headers=MULTIPART_HEADERS)

    assert (response.json()["code"], body.sent_size_mib) == ("fileTooLarge", 11)


async def test_guest_upload_is_rejected_before_body_is_read(client):
    body = OversizedBody()

    response = await client.put(
        f"/documents/{create_id()}", content=body, headers=MULTIPART_HEADERS
    )

    assert (response.status_code, body.sent_size_mib) == (401, 0)


async def test_malformed_multipart_body_is_rejected(owner):
    response = await owner.put(f"/documents/{create_id()}", content=PDF, headers=MULTIPART_HEADERS)

    assert list_field_errors(response) == [("body", "multipartInvalid")]


async def test_download_headers_escape_file_name(owner):
    document_id = await owner.create_document(fileName='../é"\r\n.html')

    headers = (await owner.get(f"/documents/{document_id}/file")).headers

    assert headers["Content-Disposition"] == "attachment; filename*=UTF-8''%C3%A9%22.html.pdf"


async def test_download_disables_content_sniffing(owner):
    response = await owner.get(f"/documents/{await owner.create_document()}/file")

    assert response.headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize(
    ("expiry_date", "expected"),
    [
        ("", ("valid", None)),
        ("2026-07-16", ("valid", 31)),
        ("2026-07-15", ("expiringSoon", 30)),
        ("2026-06-15", ("expiringSoon", 0)),
        ("2026-06-14", ("expired", -1)),
    ],
)
async def test_status_is_derived_from_expiry_date(owner, expiry_date, expected):
    document = (await owner.upload_document(expiresAt=expiry_date)).json()

    assert (document["status"], document["daysUntilExpiry"]) == expected


async def test_document_expires_at_midnight_in_country_time_zone(owner, clock):
    await owner.create_document(expiresAt="2026-06-15")
    clock.advance_time(timedelta(hours=12))  # 22:00 UTC

    assert await owner.list_values("/documents", "status") == ["expired"]


async def test_org_pilot_lists_operator_documents_and_own(users, owner):
    pilot = await users.create_org_pilot(owner)
    await owner.create_document(type="pilotCompetency")
    insurance_id = await owner.create_document()
    own_id = await pilot.create_document(type="pilotCompetency")

    assert set(await pilot.list_values("/documents")) == {insurance_id, own_id}


async def test_other_operators_pilot_in_body_is_not_found(users, owner):
    [pilot_id] = await (await users.create_owner()).list_values("/pilots")

    assert (await owner.upload_document(pilotId=pilot_id)).status_code == 404
