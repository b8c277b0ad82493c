"""A consistent backup of the database and the uploads, taken while the server runs."""

import os
import subprocess
import tarfile
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory

from psycopg.conninfo import conninfo_to_dict, make_conninfo
from sqlmodel import delete, func, select

from clearway.auth.models import UserSessionRow
from clearway.database import get_advisory_lock_key, open_blocking_connection
from clearway.documents.file_cleanup import FILE_DELETION_LOCK_NAME
from clearway.documents.models import DocumentRow

DUMP_FILE_NAME = "database.dump"
ARCHIVE_FILE_NAME = "uploads.tar"


@dataclass(frozen=True)
class Backup:
    directory: Path
    # The files that a document references and the upload directory lacks.
    missing_file_refs: list[str]


def create_backup(
    database_url: str, upload_directory: Path, parent_directory: Path, now: datetime
) -> Backup:
    """The backup's directory gets its name only once it is complete."""
    directory = parent_directory / f"{now:%Y%m%dT%H%M%SZ}"
    with (
        TemporaryDirectory(prefix="incomplete-", dir=parent_directory) as temporary_name,
        open_blocking_connection(database_url) as connection,
    ):
        # This session-level lock precedes the snapshot, so every file of the snapshot still exists.
        lock_key = get_advisory_lock_key(FILE_DELETION_LOCK_NAME)
        connection.execute(select(func.pg_advisory_lock(lock_key)))
        connection.commit()
        connection.execution_options(isolation_level="REPEATABLE READ")
        snapshot_id = connection.execute(select(func.pg_export_snapshot())).scalar_one()
        paths = {upload_directory / ref for ref in connection.scalars(select(DocumentRow.file_ref))}
        missing_paths = {path for path in paths if not path.exists()}

        temporary_directory = Path(temporary_name)
        _dump_database(database_url, snapshot_id, temporary_directory / DUMP_FILE_NAME)
        _archive_files(paths - missing_paths, temporary_directory / ARCHIVE_FILE_NAME)
        temporary_directory.rename(directory)
    return Backup(directory, missing_file_refs=sorted(path.name for path in missing_paths))


def restore_backup(database_url: str, upload_directory: Path, backup_directory: Path) -> None:
    """Restore the output of `create_backup` into an empty database, and end every session."""
    # Files come first, so that a failed restore leaves the database empty and can be repeated.
    upload_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    archive_path = backup_directory / ARCHIVE_FILE_NAME
    # Debian 12's Python lacks the extraction filters that make tarfile safe.
    subprocess.run(["tar", "-xf", archive_path, "-C", upload_directory], check=True)
    dump_path = backup_directory / DUMP_FILE_NAME
    _run_client("pg_restore", database_url, "--single-transaction", "--no-owner", str(dump_path))
    with open_blocking_connection(database_url) as connection, connection.begin():
        # A session that ended after the backup would authenticate and receive pushes again.
        connection.execute(delete(UserSessionRow))
        # A dump has no planner statistics.
        connection.exec_driver_sql("ANALYZE")


def _dump_database(database_url: str, snapshot_id: str, output_path: Path) -> None:
    options = ["--format=custom", f"--snapshot={snapshot_id}", f"--file={output_path}"]
    _run_client("pg_dump", database_url, *options)


def _run_client(program: str, database_url: str, *arguments: str) -> None:
    parameters = conninfo_to_dict(database_url)
    environment = dict(os.environ)
    # Other users of the host can read a process's arguments, but not its environment.
    if password := parameters.pop("password", None):
        environment["PGPASSWORD"] = str(password)
    command = [program, f"--dbname={make_conninfo('', **parameters)}", *arguments]
    subprocess.run(command, env=environment, check=True)


def _archive_files(paths: set[Path], output_path: Path) -> None:
    with tarfile.open(output_path, "x", dereference=True) as archive:
        for path in sorted(paths):
            archive.add(path, arcname=path.name)
