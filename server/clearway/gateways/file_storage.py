import asyncio
import os
import secrets
from collections.abc import AsyncIterator
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from typing import Protocol

import aiofiles
import aiofiles.os
from aiofiles.threadpool.binary import AsyncBufferedReader

from clearway.errors import DomainError, ErrorCode
from clearway.logs import logger

CHUNK_SIZE_BYTES = 256 * 1024
FILE_REF_SIZE_BYTES = 16
FILE_REF_GLOB = "[0-9a-f]" * 2 * FILE_REF_SIZE_BYTES


class AsyncReader(Protocol):
    async def read(self, size: int) -> bytes: ...


class StorageError(DomainError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.STORAGE_UNAVAILABLE, "file storage is unavailable")


class FileStorage(Protocol):
    async def save_file(self, source: AsyncReader) -> str:
        """Return the new file's random reference, or store nothing and raise `StorageError`."""

    async def open_file(self, file_ref: str) -> AsyncIterator[bytes]:
        """Return the file's chunks, or raise `StorageError`."""

    async def delete_file(self, file_ref: str) -> None:
        """Delete the file if it exists."""

    async def list_files(self, saved_before: datetime) -> set[str]:
        """Return the references of the files that were saved before `saved_before`."""


class DiskFileStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def save_file(self, source: AsyncReader) -> str:
        file_ref = secrets.token_hex(FILE_REF_SIZE_BYTES)
        try:
            await aiofiles.os.makedirs(self._directory, mode=0o700, exist_ok=True)
            async with aiofiles.open(self._directory / file_ref, "xb") as file:
                while chunk := await source.read(CHUNK_SIZE_BYTES):
                    await file.write(chunk)
                # The file that this one replaces is deleted next.
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())
            await asyncio.to_thread(self._sync_directory)
        except OSError as error:
            logger.error("file_write_failed", reason=repr(error))
            with suppress(OSError):
                await self.delete_file(file_ref)
            raise StorageError from error
        return file_ref

    async def open_file(self, file_ref: str) -> AsyncIterator[bytes]:
        try:
            return read_chunks(await aiofiles.open(self._directory / file_ref, "rb"))
        except OSError as error:
            logger.error("file_read_failed", reason=repr(error))
            raise StorageError from error

    async def delete_file(self, file_ref: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self._directory / file_ref)

    async def list_files(self, saved_before: datetime) -> set[str]:
        return await asyncio.to_thread(self._scan_directory, saved_before)

    def _sync_directory(self) -> None:
        """A file's own fsync does not make its directory entry survive a power failure."""
        descriptor = os.open(self._directory, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)

    def _scan_directory(self, saved_before: datetime) -> set[str]:
        file_refs = set()
        for path in self._directory.glob(FILE_REF_GLOB):
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < saved_before.timestamp():
                    file_refs.add(path.name)
        return file_refs


async def read_chunks(file: AsyncBufferedReader) -> AsyncIterator[bytes]:
    try:
        while chunk := await file.read(CHUNK_SIZE_BYTES):
            yield chunk
    finally:
        await file.close()
