"""RLIMIT_FSIZE fails a write partway, as a full disk does, and needs no privilege."""

import resource
from contextlib import contextmanager

import pytest

from dev.deployment.deployment import create_deployment
from dev.deployment.server_process import run_server
from dev.deployment.tests.support.submissions import get_error
from dev.deployment.users import create_user_token
from dev.server.seed.users import UserKind
from tests.support.accounts import PDF, create_id

pytestmark = [
    pytest.mark.xdist_group("full_disk"),
    pytest.mark.skipif(not hasattr(resource, "prlimit"), reason="prlimit requires Linux"),
]

KIB = 1024
CONTENT = PDF.ljust(768 * KIB)


@pytest.fixture(scope="module")
async def deployment():
    async with create_deployment() as deployment:
        yield deployment


@pytest.fixture(scope="module")
async def server(deployment):
    async with run_server(deployment) as server:
        yield server


@pytest.fixture
async def client(deployment, server):
    token = await create_user_token(deployment, UserKind.OPERATOR)
    async with server.create_client(token) as client:
        yield client


@pytest.fixture
def document_path():
    return f"/documents/{create_id()}"


@contextmanager
def limit_file_size(server, max_size_bytes=512 * KIB):
    original_limits = resource.prlimit(server.process.pid, resource.RLIMIT_FSIZE)
    limits = (max_size_bytes, original_limits[1])
    resource.prlimit(server.process.pid, resource.RLIMIT_FSIZE, limits)
    try:
        yield
    finally:
        resource.prlimit(server.process.pid, resource.RLIMIT_FSIZE, original_limits)


async def upload_file(client, document_path, content=CONTENT):
    files = {"file": ("policy.pdf", content)}
    return await client.put(document_path, data={"type": "insurance"}, files=files)


# A file of over 1 MiB is spooled to the temporary directory first.
@pytest.mark.parametrize(
    ("size_bytes", "max_size_bytes"),
    [
        pytest.param(768 * KIB, 512 * KIB, id="upload_directory"),
        pytest.param(2048 * KIB, 512 * KIB, id="start_of_spool_file"),
        pytest.param(2048 * KIB + 1, 2048 * KIB, id="last_byte_of_spool_file"),
    ],
)
async def test_upload_is_refused(server, client, document_path, size_bytes, max_size_bytes):
    with limit_file_size(server, max_size_bytes):
        response = await upload_file(client, document_path, PDF.ljust(size_bytes))

    assert get_error(response) == (503, "storageUnavailable")


async def test_refused_upload_leaves_no_partial_file(deployment, server, client, document_path):
    upload_directory = deployment.context.settings.upload_directory
    expected_paths = set(upload_directory.iterdir())

    with limit_file_size(server):
        await upload_file(client, document_path)

    assert set(upload_directory.iterdir()) == expected_paths


async def test_refused_upload_creates_no_document(server, client, document_path):
    with limit_file_size(server):
        await upload_file(client, document_path)

    assert get_error(await client.get(document_path)) == (404, "notFound")


async def test_refused_replacement_keeps_previous_file(server, client, document_path):
    await upload_file(client, document_path, PDF)

    with limit_file_size(server):
        await upload_file(client, document_path)

        assert (await client.get(f"{document_path}/file")).content == PDF


async def test_retry_succeeds_once_space_is_available(server, client, document_path):
    with limit_file_size(server):
        await upload_file(client, document_path)

    await upload_file(client, document_path)

    assert (await client.get(f"{document_path}/file")).content == CONTENT
