"""Production logs: one JSON object a line, on standard error."""

import logging
from typing import Any

import structlog


def create_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.processors.TimeStamper(fmt="iso"),
            # Only our own fields: Celery's include the arguments of a task.
            structlog.stdlib.ExtraAdder(allow=["method", "path", "status", "duration_ms"]),
        ],
        processors=[
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.format_exc_info,
            structlog.processors.JSONRenderer(),
        ],
    )


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": create_json_formatter}},
    "handlers": {
        "json": {
            "class": "logging.StreamHandler",
            "formatter": "json",
            "stream": "ext://sys.stderr",
        }
    },
    "root": {"level": "INFO", "handlers": ["json"]},
    "loggers": {
        "alembic.runtime.plugins": {"level": "WARNING"},
        "gunicorn.error": {"level": "INFO", "propagate": True},
        # `request_log` replaces the access log, which would record query strings.
        "gunicorn.access": {"level": "WARNING"},
        # At INFO these log every packet, the handshake's token included.
        "engineio.server": {"level": "ERROR"},
        "socketio.server": {"level": "ERROR"},
    },
}
