"""Runs the table of conflict cases that the app's sync client also runs."""

import json
from pathlib import Path
from uuid import NAMESPACE_URL, uuid5

import pytest

from tests.support.operations import build_operation, build_path

CASES = json.loads((Path(__file__).parent / "conflict_cases.json").read_text())


def get_path_id(name):
    return str(uuid5(NAMESPACE_URL, name))


def build_step(drawing, step):
    layer_ids = [layer["id"] for layer in drawing["layers"]]
    match step["type"]:
        case "add" | "update":
            payload = build_path(drawing, **step["properties"])
        case "updateLayer":
            payload = {"layerId": layer_ids[step["layer"]], **step["properties"]}
        case "reorderLayers":
            payload = {"layerIds": [layer_ids[index] for index in step["layers"]]}
        case "delete":
            payload = None
    path_id = get_path_id(step["path"]) if "path" in step else None
    return build_operation(drawing, step["type"], path_id, payload)


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_conflict_case(case, owner, editor, drawing):
    sockets = {"A": owner.connect(), "B": editor.connect()}
    for step in case["operations"]:
        assert "error" not in sockets[step["user"]].call("op", build_step(drawing, step))

    page = owner.get(f"/drawings/{drawing['id']}/paths").json

    expected = case["expected"]
    paths = {path["id"]: path for path in page["items"]}
    assert page["pathCount"] == len(paths) == len(expected["paths"])
    for name, properties in expected["paths"].items():
        assert paths[get_path_id(name)].items() >= properties.items()
    original_indexes = {layer["id"]: layer["index"] for layer in drawing["layers"]}
    layers = {original_indexes[layer["id"]]: layer for layer in page["layers"]}
    assert list(layers) == expected.get("layerOrder", [0, 1, 2, 3, 4])
    for index, properties in expected.get("layers", {}).items():
        assert layers[int(index)].items() >= properties.items()
