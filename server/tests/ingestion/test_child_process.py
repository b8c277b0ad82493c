import asyncio
import os
import signal
from functools import partial
from multiprocessing import active_children

import pytest

from clearway.ingestion.child_process import run_in_child_process
from clearway.ingestion.loading import MAX_THREAD_PARSE_SIZE_BYTES
from tests.support.factories import create_record, encode_feed, format_feed_table
from tests.support.responses import list_source_ids

PADDING = b" " * MAX_THREAD_PARSE_SIZE_BYTES


async def test_function_runs_in_child_of_caller():
    assert await run_in_child_process(os.getppid) == os.getpid()


async def test_cancelled_call_ends_its_process():
    other_children = set(active_children())
    with pytest.raises(TimeoutError):
        await asyncio.wait_for(run_in_child_process(signal.pause), timeout=0.01)

    assert set(active_children()) <= other_children


async def test_process_that_dies_fails_the_call():
    with pytest.raises(EOFError):
        await run_in_child_process(partial(signal.raise_signal, signal.SIGKILL))


async def test_parse_past_its_timeout_fails_the_feed(feed_server, run_ingestion, monkeypatch):
    monkeypatch.setattr("clearway.ingestion.loading.PARSE_TIMEOUT_S", 0)
    url = feed_server.set_response("/feed", body=encode_feed(create_record("A")) + PADDING)

    result = await run_ingestion(format_feed_table(source=url))

    assert str(result.errors_by_feed_id["main"]) == "parse exceeded timeout_s=0"


async def test_large_document_is_ingested(feed_server, run_ingestion, fetch_delta):
    url = feed_server.set_response("/feed", body=encode_feed(create_record("A")) + PADDING)

    await run_ingestion(format_feed_table(source=url))

    assert list_source_ids(await fetch_delta()) == ["A"]


async def test_error_of_large_document_keeps_rejected_records(feed_server, run_ingestion):
    url = feed_server.set_response("/feed", body=encode_feed({"identifier": "A"}) + PADDING)

    result = await run_ingestion(format_feed_table(source=url))

    [error] = result.errors_by_feed_id.values()
    assert [record.source_id for record in error.rejected_records] == ["A"]
