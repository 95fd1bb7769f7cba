"""One log record for each HTTP request, and a request id on every record that it causes."""

import logging
import re
import time
from uuid import uuid4

from flask import Flask, Response, g, request
from structlog.contextvars import bind_contextvars, clear_contextvars

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[\w-]{1,64}", re.ASCII)


def start_request() -> None:
    supplied_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = supplied_id if REQUEST_ID_PATTERN.fullmatch(supplied_id) else uuid4().hex
    g.start_time = time.perf_counter()
    clear_contextvars()
    bind_contextvars(request_id=g.request_id, client_address=request.remote_addr)


def log_response(response: Response) -> Response:
    fields = {
        "method": request.method,
        "path": request.path,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.start_time) * 1000, 1),
    }
    logger.info("request", extra=fields)
    response.headers[REQUEST_ID_HEADER] = g.request_id
    return response


def init_request_log(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_response)
