"""Conversion of every exception into an `ErrorResponse`."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from clearway.errors import (
    HTTP_STATUS_BY_ERROR_CODE,
    DomainError,
    ErrorCode,
    ErrorResponse,
    FieldError,
    InvalidFieldsError,
)
from clearway.logs import current_request_id, logger
from clearway.logs.exceptions import describe_exception

MAX_FIELD_ERROR_COUNT = 20


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(_handle_domain_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPStatus.BAD_REQUEST)(_handle_undecodable_body)
    app.exception_handler(HTTPStatus.NOT_FOUND)(_handle_unknown_path)
    app.exception_handler(HTTPStatus.METHOD_NOT_ALLOWED)(_handle_unsupported_method)
    app.exception_handler(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)(_handle_oversized_body)
    app.exception_handler(OperationalError)(_handle_database_error)
    app.exception_handler(PoolTimeoutError)(_handle_database_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
    return create_error_response(error)


async def _handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    field_errors = map(_create_field_error, error.errors()[:MAX_FIELD_ERROR_COUNT])
    return create_error_response(InvalidFieldsError(*field_errors))


async def _handle_undecodable_body(request: Request, error: HTTPException) -> JSONResponse:
    # FastAPI raises a 400 for JSON with invalid UTF-8, excessive nesting or an oversized integer.
    field_error = FieldError(field="body", code="jsonInvalid", detail=error.detail)
    return create_error_response(InvalidFieldsError(field_error))


async def _handle_unknown_path(request: Request, error: HTTPException) -> JSONResponse:
    detail = f"no route matches path={request.scope['path']!r}"
    return create_error_response(DomainError(ErrorCode.NOT_FOUND, detail))


async def _handle_unsupported_method(request: Request, error: HTTPException) -> JSONResponse:
    detail = f"method={request.method} is not allowed for path={request.scope['path']!r}"
    return create_error_response(
        DomainError(ErrorCode.METHOD_NOT_ALLOWED, detail, headers=error.headers)
    )


async def _handle_oversized_body(request: Request, error: HTTPException) -> JSONResponse:
    return create_error_response(DomainError(ErrorCode.BODY_TOO_LARGE, error.detail))


async def _handle_database_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("database_unavailable", reason=describe_exception(error))
    return create_error_response(
        DomainError(ErrorCode.DATABASE_UNAVAILABLE, "database is unavailable")
    )


async def _handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    # Starlette re-raises `error` after this response, and Uvicorn logs its traceback.
    # The response bypasses every middleware, including the one that adds the request id.
    headers = {"X-Request-ID": current_request_id.get()}
    return create_error_response(
        DomainError(ErrorCode.INTERNAL_ERROR, "unhandled server exception", headers=headers)
    )


def create_error_response(error: DomainError) -> JSONResponse:
    body = ErrorResponse(code=error.code, detail=error.detail, field_errors=error.field_errors)
    return JSONResponse(body.model_dump(), HTTP_STATUS_BY_ERROR_CODE[error.code], error.headers)


def _create_field_error(details: ErrorDetails) -> FieldError:
    return FieldError(
        field=_get_field_path(details), code=to_camel(details["type"]), detail=details["msg"]
    )


def _get_field_path(details: ErrorDetails) -> str:
    if details["type"] == "json_invalid":
        return "body"
    request_part, *segments = map(str, details["loc"])
    # Pydantic inserts the tag of a discriminated union, such as "Circle", which is not a field.
    field_names = [to_camel(segment) for segment in segments if not segment[:1].isupper()]
    return ".".join(field_names) or request_part
