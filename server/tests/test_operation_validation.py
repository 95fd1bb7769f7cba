import math
from uuid import uuid4

import pytest

from lineflock.errors import ApiError
from lineflock.operations.schemas import parse_operation
from tests.support.assertions import get_error
from tests.support.operations import build_add, build_anchor, build_operation

DRAWING = {"id": str(uuid4()), "layers": [{"id": str(uuid4())}]}


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("anchors", []),
        ("anchors", [{"x": 1, "y": 1}]),
        ("anchors", [build_anchor(math.nan, 1)]),
        ("anchors", [build_anchor("1", 1)]),
        ("anchors", [build_anchor(-1, 1)]),
        ("anchors", [build_anchor(1, 100_001)]),
        ("anchors", [build_anchor(1, 1, outX=2_000_000)]),
        ("transform", [1, 2, 2, 4, 0, 0]),
        ("transform", [1e-160, 0, 0, 1e-160, 0, 0]),
        ("transform", [1, 0, 0, 1, 100_000, 0]),
        ("transform", [1, 0, 0, 1, 0]),
        ("layerId", f"{uuid4()}\n"),
        ("opacity", math.nan),
        ("strokeColor", "red"),
        ("fillColor", '#000000"/>'),
        ("strokeWidth", 65),
        ("opacity", -0.1),
        ("z", math.inf),
        ("closed", "yes"),
        ("kind", "image"),
        ("imageUrl", "/drawings/a/images/b.png"),
    ],
)
def test_invalid_path_field_is_named(field_name, value):
    with pytest.raises(ApiError, match=field_name):
        parse_operation(build_add(DRAWING, **{field_name: value}))


def test_canvas_bounds_apply_after_the_transform():
    anchors = [build_anchor(-500, 200_000)]

    operation = parse_operation(
        build_add(DRAWING, anchors=anchors, transform=[1, 0, 0, 0.5, 500, 0])
    )

    assert operation.payload["anchors"] == anchors


def test_rounding_error_at_the_canvas_edge_is_accepted():
    anchors = [build_anchor(-0.01, 100_000.01)]

    assert parse_operation(build_add(DRAWING, anchors=anchors)).payload["anchors"] == anchors


def test_handle_limit_applies_after_the_transform():
    anchors = [build_anchor(1, 1, outY=2_000_000)]

    operation = parse_operation(build_add(DRAWING, anchors=anchors, transform=[1, 0, 0, 0.1, 0, 0]))

    assert operation.payload["anchors"] == anchors


def test_omitted_optional_fields_become_null():
    operation = build_add(DRAWING)
    payload = {name: value for name, value in operation["payload"].items() if value is not None}

    assert parse_operation({**operation, "payload": payload}) == parse_operation(operation)


def test_unknown_fields_are_dropped():
    operation = build_add(DRAWING, anchors=[build_anchor(1, 1, pressure=1)], note="text")

    payload = parse_operation(operation).payload

    assert "note" not in payload
    assert payload["anchors"] == [build_anchor(1, 1)]


def test_id_without_hyphens_is_explained():
    with pytest.raises(ApiError, match="pathId: Input should be a UUID with hyphens"):
        parse_operation(build_add(DRAWING, uuid4().hex))


def test_colors_are_upper_cased():
    operation = parse_operation(build_add(DRAWING, strokeColor="#1a2b3c"))

    assert operation.payload["strokeColor"] == "#1A2B3C"


def test_layer_order_needs_distinct_ids():
    payload = {"layerIds": [str(uuid4())] * 5}

    with pytest.raises(ApiError, match="distinct"):
        parse_operation(build_operation(DRAWING, "reorderLayers", payload=payload))


def test_layer_of_another_drawing_is_refused(owner, drawing):
    layer_id = owner.create_drawing()["layers"][0]["id"]

    result = owner.connect().call("op", build_add(drawing, layerId=layer_id))

    assert get_error(result) == (422, "layer_not_found")


def test_refused_reorder_moves_no_layer(owner, drawing):
    layer_ids = [layer["id"] for layer in drawing["layers"][1:]] + [str(uuid4())]
    reorder = build_operation(drawing, "reorderLayers", payload={"layerIds": layer_ids})

    owner.connect().call("op", [reorder, build_add(drawing)])

    assert owner.get(f"/drawings/{drawing['id']}").json["layers"] == drawing["layers"]


@pytest.mark.parametrize("payload", [None, [], [{}], "text", [build_add(DRAWING) | {"id": 1}]])
def test_call_without_readable_ids_fails_as_a_whole(owner, payload):
    assert get_error(owner.connect().call("op", payload)) == (422, "validation_failed")


def test_call_for_two_drawings_fails_as_a_whole(owner, drawing):
    operations = [build_add(drawing), build_add(owner.create_drawing())]

    assert get_error(owner.connect().call("op", operations)) == (422, "validation_failed")
