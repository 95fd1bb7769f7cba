"""Writes `openapi.json`: `python -m dev.write_openapi`."""

import json
import re
from typing import Any

from pydantic import BaseModel
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from dev.app import create_app
from dev.environment import SERVER_DIRECTORY
from lineflock.app import EVENT_BLUEPRINTS
from lineflock.routing import ApiApplication

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

# `DrawingSchema` has its suffix only to differ from the table model `Drawing`.
SCHEMA_SUFFIX = re.compile(r'(?<=[a-z])Schema(?=")')


def get_socket_schemas() -> dict[str, Any]:
    models: list[tuple[type[BaseModel], JsonSchemaMode]] = []
    for blueprint in EVENT_BLUEPRINTS:
        models += [(event.payload_model, "validation") for event in blueprint.events.values()]
        models += [(model, "serialization") for model in blueprint.output_models]
    _, schema = models_json_schema(models, ref_template="#/components/schemas/{model}")
    return dict(schema["$defs"])


def render_openapi_document(app: ApiApplication) -> str:
    """Describe the HTTP routes, and add the payloads of socket events to the schemas."""
    components = app.api_doc["components"]
    schemas = dict(sorted((get_socket_schemas() | components["schemas"]).items()))
    document = app.api_doc | {"components": components | {"schemas": schemas}}
    return SCHEMA_SUFFIX.sub("", json.dumps(document, indent=2)) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(create_app()))
