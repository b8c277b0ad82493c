from collections.abc import AsyncIterator
from contextlib import AsyncExitStack

import aiofiles.tempfile

from clearway.gateways.file_storage import StorageError, read_chunks
from clearway.logs import logger


async def spool_chunks(chunks: AsyncIterator[bytes]) -> AsyncIterator[bytes]:
    """Write `chunks` to an unnamed temporary file, and return a stream of its content.

    A slow client then holds no database connection, and a failure precedes the response's status.
    """
    try:
        async with AsyncExitStack() as stack:
            file = await stack.enter_async_context(aiofiles.tempfile.TemporaryFile("w+b"))
            async for chunk in chunks:
                await file.write(chunk)
            await file.seek(0)
            # `read_chunks` closes the file from here on.
            stack.pop_all()
            return read_chunks(file)
    except OSError as error:
        logger.error("export_write_failed", reason=repr(error))
        raise StorageError from error
