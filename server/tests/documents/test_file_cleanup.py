import os
from datetime import timedelta

import pytest

from clearway.accounts.cleanup import delete_expired_records
from clearway.context import get_app_context
from tests.support.clock import NOW


def set_file_age(path, age_h):
    timestamp = (NOW - timedelta(hours=age_h)).timestamp()
    os.utime(path, (timestamp, timestamp))


@pytest.mark.parametrize(
    ("file_name", "age_h", "is_kept"),
    [("a" * 32, 25, False), ("a" * 32, 23, True), ("notes.txt", 25, True)],
)
async def test_cleanup_deletes_day_old_unreferenced_upload(
    app, settings, file_name, age_h, is_kept
):
    settings.upload_directory.mkdir()
    path = settings.upload_directory / file_name
    path.touch()
    set_file_age(path, age_h)

    await delete_expired_records(get_app_context(app))

    assert path.exists() == is_kept


async def test_cleanup_keeps_referenced_file(app, settings, users):
    await (await users.create_owner()).create_document()
    [path] = settings.upload_directory.iterdir()
    set_file_age(path, 25)

    await delete_expired_records(get_app_context(app))

    assert path.exists()
