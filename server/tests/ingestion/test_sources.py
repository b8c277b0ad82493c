import gzip

import pytest

from clearway.feeds.errors import FeedError
from clearway.ingestion.sources import fetch_document


async def test_download_follows_redirect(feed_server):
    feed_server.set_response("/new", body=b"document")
    url = feed_server.set_response("/old", status_code=302, headers={"Location": "/new"})

    assert (await fetch_document(url)).content == b"document"


async def test_compressed_download_is_decompressed(feed_server):
    body = gzip.compress(b"document")
    url = feed_server.set_response("/feed", body=body, headers={"Content-Encoding": "gzip"})

    assert (await fetch_document(url)).content == b"document"


@pytest.mark.parametrize(
    ("response_fields", "expected_message"),
    [
        ({"status_code": 503}, "status_code=503"),
        ({"status_code": 206, "body": b"[]"}, "status_code=206"),
        ({"status_code": 302, "headers": {"Location": "/feed"}}, "max_redirect_count=5"),
        ({"status_code": 304}, "status_code=304"),
        ({"body": b"[]", "headers": {"Content-Encoding": "gzip"}}, "not valid gzip"),
        ({"body": b"[]", "headers": {"Content-Length": 100}}, "RemoteProtocolError"),
    ],
)
async def test_failed_download_names_cause(feed_server, response_fields, expected_message):
    url = feed_server.set_response("/feed", **response_fields)

    with pytest.raises(FeedError, match=expected_message):
        await fetch_document(url)


async def test_download_error_omits_url(feed_server):
    url = feed_server.set_response("/feed?key=secret", status_code=403)

    with pytest.raises(FeedError) as exception_info:
        await fetch_document(url)

    assert "secret" not in str(exception_info.value)


async def test_stalled_download_times_out(feed_server):
    url = feed_server.set_response("/feed", body=b"document", is_stalled=True)

    with pytest.raises(FeedError, match=r"timeout_s=0\.2"):
        await fetch_document(url, timeout_s=0.2)


async def test_download_size_limit_applies_after_decompression(feed_server):
    body = gzip.compress(b" " * 1001)
    url = feed_server.set_response("/feed", body=body, headers={"Content-Encoding": "gzip"})

    with pytest.raises(FeedError, match="max_size_bytes=1000"):
        await fetch_document(url, max_size_bytes=1000)


async def test_oversized_file_is_refused(tmp_path):
    (tmp_path / "feed.json").write_bytes(b" " * 1001)

    with pytest.raises(FeedError, match="max_size_bytes=1000"):
        await fetch_document(str(tmp_path / "feed.json"), max_size_bytes=1000)


async def test_missing_file_is_named(tmp_path):
    with pytest.raises(FeedError, match=r"missing\.json"):
        await fetch_document(str(tmp_path / "missing.json"))
