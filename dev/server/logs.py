import logging
import sys

import structlog


def configure_console_logging() -> None:
    """Write only warnings and errors, to standard error.

    The production `configure_logging` would log every request and omit exception messages.
    """
    structlog.configure(
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
        logger_factory=structlog.PrintLoggerFactory(sys.stderr),
    )
