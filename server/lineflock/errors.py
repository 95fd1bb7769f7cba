"""The error format of HTTP responses and socket acknowledgements."""

import logging

import kombu.exceptions
import redis
import sqlalchemy.exc
from pydantic import ValidationError
from werkzeug.exceptions import HTTPException

from lineflock.schemas import ResponseModel

logger = logging.getLogger(__name__)

MAX_MESSAGE_LENGTH = 300

OUTAGE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    redis.RedisError,
    kombu.exceptions.OperationalError,
)


class ErrorDetail(ResponseModel):
    status: int
    code: str
    message: str


class ErrorResponse(ResponseModel):
    error: ErrorDetail


class ApiError(Exception):
    """A refusal to report to the client. `code` is stable, and `message` is for developers."""

    def __init__(self, status: int, code: str, message: str) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message

    def to_response(self) -> ErrorResponse:
        return ErrorResponse(error=ErrorDetail.model_validate(self))


def create_field_error(field_name: str, reason: str) -> ApiError:
    return ApiError(422, "validation_failed", f"{field_name}: {reason}"[:MAX_MESSAGE_LENGTH])


def convert_validation_error(error: ValidationError) -> ApiError:
    """Describe the first invalid field."""
    detail = error.errors(include_url=False, include_context=False, include_input=False)[0]
    return create_field_error(".".join(map(str, detail["loc"])) or "body", detail["msg"])


def convert_exception(error: Exception) -> ApiError:
    """Map any exception to an `ApiError`, and log those that the client did not cause."""
    if isinstance(error, ApiError):
        return error
    if isinstance(error, HTTPException):
        code = error.name.lower().replace(" ", "_")
        return ApiError(error.code or 500, code, error.description or error.name)
    if isinstance(error, OUTAGE_ERRORS):
        logger.error("A backing service is unavailable: %s", error)
        return ApiError(503, "service_unavailable", "A backing service is unavailable; retry.")
    logger.error("Unhandled exception", exc_info=error)
    return ApiError(500, "internal_error", "The server failed to handle the request.")
