import itertools

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from lineflock.app import EVENT_BLUEPRINTS
from lineflock.realtime.token_bucket import TokenBucket
from tests.support.assertions import get_error
from tests.support.chat import fetch_message_texts, send_message
from tests.support.drawing_state import commit_operations, fetch_drawing, fetch_paths
from tests.support.fuzzing import (
    EDGE_VALUES,
    FUZZ_SETTINGS,
    list_locations,
    replace_value,
    reset_rate_limits,
)
from tests.support.operations import build_add
from tests.support.valid_input import build_valid_payloads

pytestmark = pytest.mark.parametrize(
    "event_name", [name for blueprint in EVENT_BLUEPRINTS for name in blueprint.events]
)

TEXTS = st.text(st.characters(exclude_categories=()))
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | TEXTS | st.uuids().map(str),
    lambda children: st.lists(children) | st.dictionaries(TEXTS, children),
    max_leaves=5,
)


@pytest.fixture
def check_answer(app, owner, drawing, event_name, monkeypatch):
    """A function that sends a payload and requires an acknowledgement with no server error."""
    monkeypatch.setattr(TokenBucket, "take_token", lambda _bucket: True)
    socket = owner.connect(drawing)

    def send_and_check(payload):
        reset_rate_limits(app)
        acknowledgement = socket.call(event_name, payload)
        assert acknowledgement is not None, payload
        results = acknowledgement if isinstance(acknowledgement, list) else [acknowledgement]
        assert all(error is None or error[0] < 500 for error in map(get_error, results)), payload

    return send_and_check


def build_variants(drawing, event_name, values):
    """Yield each valid payload with each of `values` in each field, and otherwise new ids."""
    for index, payload in enumerate(build_valid_payloads(drawing)[event_name]):
        for location, value in itertools.product(list_locations(payload), values):
            yield replace_value(build_valid_payloads(drawing)[event_name][index], location, value)


def test_generated_payload_is_answered(drawing, event_name, check_answer):
    @settings(FUZZ_SETTINGS, max_examples=100)
    @given(data=st.data(), value=JSON_VALUES)
    def check_value(data, value):
        payloads = build_valid_payloads(drawing)[event_name]
        payload = payloads[data.draw(st.integers(0, len(payloads) - 1))]
        location = data.draw(st.sampled_from(list_locations(payload)))
        check_answer(replace_value(payload, location, value))

    check_value()


def test_edge_value_in_any_field_is_answered(drawing, event_name, check_answer):
    for payload in build_variants(drawing, event_name, EDGE_VALUES):
        check_answer(payload)


def test_ids_of_another_drawing_do_not_change_it(stranger, drawing, event_name, check_answer):
    other = stranger.create_drawing()
    [path_id] = commit_operations(stranger, build_add(other))
    ids = [other["id"], other["layers"][0]["id"], path_id, send_message(stranger, other)["id"]]
    readers = (fetch_drawing, fetch_paths, fetch_message_texts)
    expected = [fetch_state(stranger, other) for fetch_state in readers]

    for payload in build_variants(drawing, event_name, ids):
        check_answer(payload)

    assert [fetch_state(stranger, other) for fetch_state in readers] == expected
