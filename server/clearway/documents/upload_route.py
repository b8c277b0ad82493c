from collections.abc import Callable, Coroutine
from contextlib import suppress
from http import HTTPStatus
from typing import Any
from uuid import UUID

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.exceptions import HTTPException

from clearway.auth.dependencies import bearer_scheme, get_session_id
from clearway.auth.sessions import get_session_user
from clearway.context import get_app_context
from clearway.documents.file_inspection import MAX_FILE_SIZE_BYTES, FileTooLargeError
from clearway.documents.uploads import enforce_document_limit
from clearway.errors import create_field_error
from clearway.gateways.file_storage import StorageError
from clearway.logs import logger
from clearway.middleware.body_limit import extend_body_limit
from clearway.pilots.membership import find_member, require_member


class UploadRoute(APIRoute):
    """Accepts a large body, only from a member whose operator is within its document limit.

    A dependency cannot do this, because FastAPI reads the body before it resolves dependencies.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            await _authorize_upload(request)
            extend_body_limit(request, MAX_FILE_SIZE_BYTES)
            try:
                return await handle_request(request)
            except HTTPException as error:
                if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                    raise FileTooLargeError from error
                # Starlette spools a file of over 1 MiB to the temporary directory.
                if isinstance(error.__cause__, OSError):
                    logger.error("upload_spooling_failed", reason=repr(error.__cause__))
                    raise StorageError from error
                raise create_field_error("body", "multipartInvalid", error.detail) from error

        return handle_upload


async def _authorize_upload(request: Request) -> None:
    """Uses its own database session, so that a slow upload holds no connection."""
    context = get_app_context(request.app)
    session_id = await get_session_id(context, await bearer_scheme(request))
    async with context.database.create_session() as session:
        user = await get_session_user(session, session_id, now=context.gateways.clock.now())
        member = require_member(await find_member(session, user))
        # The route's own validation reports an `id` that is not a UUID.
        with suppress(ValueError):
            await enforce_document_limit(session, member, UUID(request.path_params["id"]))
