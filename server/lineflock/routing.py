"""The Flask application class and the blueprints that declare routes."""

from typing import Any, NoReturn

from flask import Response
from flask_openapi import APIBlueprint, OpenAPI
from pydantic import BaseModel, ValidationError
from werkzeug.exceptions import MethodNotAllowed

from lineflock.accounts.authentication import authenticate_request
from lineflock.errors import ErrorResponse, convert_exception, convert_validation_error
from lineflock.serialization import RequestJsonProvider

MAX_BODY_BYTES = 64 * 1024

ERROR_RESPONSES: dict[Any, Any] = {422: ErrorResponse, "default": ErrorResponse}


def raise_validation_error(error: ValidationError) -> NoReturn:
    raise convert_validation_error(error)


class ApiApplication(OpenAPI):
    """An application whose routes return pydantic models and whose errors are all JSON."""

    json_provider_class = RequestJsonProvider

    def __init__(self) -> None:
        super().__init__(
            "lineflock",
            info={"title": "Lineflock API", "version": "1"},
            security_schemes={"bearer": {"type": "http", "scheme": "bearer"}},
            validation_error_model=ErrorResponse,
            validation_error_callback=raise_validation_error,
            doc_ui=False,
            static_folder=None,
        )
        # openapi-typescript does not read version 3.2, the default.
        self.openapi_version = "3.1.0"
        self.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
        self.register_error_handler(Exception, self.create_error_response)

    def make_response(self, rv: Any) -> Response:
        body, *status_and_headers = rv if isinstance(rv, tuple) else (rv,)
        if isinstance(body, BaseModel):
            body = create_json_response(body.model_dump_json())
        return super().make_response((body, *status_and_headers) if status_and_headers else body)

    def create_error_response(self, error: Exception) -> Response:
        api_error = convert_exception(error)
        response = self.make_response((api_error.to_response(), api_error.status))
        if isinstance(error, MethodNotAllowed):
            response.allow.update(error.valid_methods or [])
        return response


def create_public_blueprint(name: str) -> APIBlueprint:
    return APIBlueprint(name, __name__, abp_responses=ERROR_RESPONSES)


def create_blueprint(name: str) -> APIBlueprint:
    """Create a blueprint whose routes require a bearer token before they read any input."""
    blueprint = APIBlueprint(
        name, __name__, abp_responses=ERROR_RESPONSES, abp_security=[{"bearer": []}]
    )
    blueprint.before_request(authenticate_request)
    return blueprint


def create_empty_response() -> Response:
    return Response(status=204)


def create_json_response(json_text: str | bytes) -> Response:
    """Keep the body out of the phone's HTTP cache, which all of its accounts share."""
    return Response(json_text, mimetype="application/json", headers={"Cache-Control": "no-store"})
