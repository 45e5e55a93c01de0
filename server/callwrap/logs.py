"""The log format. No line holds an address, a token or anything that a user entered."""

import json
import logging.config
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from pathlib import Path

from callwrap.schemas import format_instant

LOGGING_CONFIG_PATH = Path(__file__).parent / "logging.json"

current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


def format_traceback(error: BaseException) -> str:
    """Omits the exception's message, which can quote a row or a request."""
    cause = f"{format_traceback(error.__cause__)}\n" if error.__cause__ else ""
    frames = "".join(traceback.format_tb(error.__traceback__))
    return f"{cause}{frames}{type(error).__module__}.{type(error).__qualname__}"


class LogFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        instant = format_instant(datetime.fromtimestamp(record.created, UTC))
        request_id = current_request_id.get()
        line = f"{instant} {record.levelname} request_id={request_id} {record.getMessage()}"
        error = record.exc_info[1] if record.exc_info else None
        return f"{line}\n{format_traceback(error)}" if error else line


class ClientAddressFilter(logging.Filter):
    """Drops uvicorn's line for a WebSocket handshake, which names the client's IP address."""

    def filter(self, record: logging.LogRecord) -> bool:
        return '"WebSocket %s"' not in str(record.msg)


def configure_logging() -> None:
    logging.config.dictConfig(json.loads(LOGGING_CONFIG_PATH.read_text()))
