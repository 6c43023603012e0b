"""JSON logs on standard output, free of credentials and personal data."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def format_exception(exc_info: ExcInfo) -> str:
    """Format the types and frames of an exception chain.

    Messages are omitted: those of drivers and validators quote rows, tokens and URLs.
    """
    lines = []
    error: BaseException | None = exc_info[1]
    while error:
        lines += traceback.format_tb(error.__traceback__)
        lines.append(f"{type(error).__module__}.{type(error).__name__}\n")
        error = error.__cause__
    return "".join(lines)


def configure_logging(level: str) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
    )

    # Below WARNING, libraries log URLs with sign-in codes.
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        uvicorn_logger = logging.getLogger(name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.setLevel(logging.WARNING)
        uvicorn_logger.propagate = name != "uvicorn.access"
