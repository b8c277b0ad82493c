"""The server's logger."""

import logging
import sys
from contextvars import ContextVar
from types import TracebackType

import orjson
import structlog
from structlog.typing import EventDict, FilteringBoundLogger, Processor, WrappedLogger

from clearway.logs.exceptions import serialize_exception

logger: FilteringBoundLogger = structlog.get_logger()
current_request_id: ContextVar[str] = ContextVar("current_request_id", default="")


def configure_logging() -> None:
    """Write each event, and each library's warnings, to standard error as one line of JSON."""
    processors: list[Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        _add_request_id,
        structlog.processors.ExceptionRenderer(lambda exc_info: serialize_exception(exc_info[1])),
    ]
    structlog.configure(
        processors=[*processors, structlog.processors.JSONRenderer(orjson.dumps)],
        logger_factory=structlog.BytesLoggerFactory(sys.stderr.buffer),
    )
    handler = logging.StreamHandler(sys.stderr)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[structlog.stdlib.add_logger_name, _keep_first_line, *processors],
            processor=structlog.processors.JSONRenderer(),
        )
    )
    # Below WARNING, httpx logs feed URLs and Uvicorn logs query strings.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    sys.excepthook = _log_uncaught_exception


def _add_request_id(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    if request_id := current_request_id.get():
        event["request_id"] = request_id
    return event


def _keep_first_line(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """The further lines of asyncio's errors and Pydantic's warnings quote arbitrary values."""
    event["event"] = event["event"].partition("\n")[0]
    return event


def _log_uncaught_exception(
    _error_class: type[BaseException], error: BaseException, _traceback: TracebackType | None
) -> None:
    logger.critical("process_failed", exc_info=error)
