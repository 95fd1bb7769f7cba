import itertools
import json

import pytest
import schemathesis
from hypothesis import given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.write_openapi import OPENAPI_PATH
from lineflock.pagination import encode_cursor
from tests.support.accounts import grant_pro
from tests.support.chat import send_message
from tests.support.drawing_state import commit_operations, publish_drawing
from tests.support.fuzzing import (
    EDGE_VALUES,
    FUZZ_SETTINGS,
    list_locations,
    replace_value,
    reset_rate_limits,
)
from tests.support.operations import build_add
from tests.support.valid_input import create_path_parameters, create_valid_body

SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
NIL_ID = "00000000-0000-0000-0000-000000000000"
CURSOR_KEYS = (-1, 2**40, 2**70, "\x00", NIL_ID, ["0001-01-01T00:00:00+23:59", NIL_ID])


def parametrize_operations(required_text=""):
    """Run a test for each operation whose OpenAPI definition contains `required_text`."""
    operations = [item for item in OPERATIONS if required_text in json.dumps(item.definition.raw)]
    return pytest.mark.parametrize("operation", operations, ids=lambda item: item.label)


@pytest.fixture
def path_parameters(operation, create_member, owner, drawing):
    grant_pro(owner)
    publish_drawing(owner, drawing)
    commit_operations(owner, build_add(drawing))
    send_message(owner, drawing)
    return create_path_parameters(operation.path, owner, drawing, create_member)


@parametrize_operations()
def test_generated_request_gets_a_documented_response(app, owner, operation, path_parameters):
    cases = st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)
    headers = {"Authorization": f"Bearer {owner.token}", "Accept-Encoding": "identity"}

    @settings(FUZZ_SETTINGS, max_examples=12)
    @given(case=cases, has_generated_ids=st.booleans())
    def check_case(case, has_generated_ids):
        reset_rate_limits(app)
        if not has_generated_ids:
            case.path_parameters = path_parameters
        response = case.call(app=app, headers=headers)
        case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])

    check_case()


@parametrize_operations("requestBody")
def test_edge_value_in_any_field_causes_no_server_error(
    app, owner, drawing, operation, path_parameters
):
    url = operation.path.format(**path_parameters)
    body = create_valid_body(operation.label, owner, drawing)
    for location, value in itertools.product(list_locations(body), EDGE_VALUES):
        reset_rate_limits(app)
        text = json.dumps(replace_value(body, location, value))
        response = owner.request(operation.method, url, data=text, content_type="application/json")
        assert response.status_code < 500, text


@parametrize_operations('"cursor"')
def test_edge_value_in_a_cursor_causes_no_server_error(owner, operation, path_parameters):
    url = operation.path.format(**path_parameters)
    for key in CURSOR_KEYS:
        response = owner.get(url, query_string={"cursor": encode_cursor(key)})
        assert response.status_code in (200, 422), key
