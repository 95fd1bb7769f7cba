import gzip

import pytest

from lineflock.operations import queries
from tests.support.operations import build_add, build_delete, build_operation, build_update


@pytest.fixture
def paths_url(drawing):
    return f"/drawings/{drawing['id']}/paths"


@pytest.fixture
def operations_url(drawing):
    return f"/drawings/{drawing['id']}/operations"


@pytest.fixture
def adds(owner, drawing):
    operations = [build_add(drawing) for _ in range(5)]
    owner.connect().call("op", operations)
    return operations


@pytest.fixture(params=[("MAX_PAGE_ROWS", 2), ("MAX_PAGE_BYTES", 600)], ids=["rows", "bytes"])
def two_item_pages(request, monkeypatch):
    monkeypatch.setattr(queries, *request.param)


def test_empty_drawing_has_one_page_with_its_layers(owner, drawing, paths_url):
    assert owner.get(paths_url).json == {
        "items": [],
        "nextCursor": None,
        "layers": drawing["layers"],
        "sequenceNumber": 0,
        "serverTime": None,
        "pathCount": 0,
    }


def test_path_has_the_content_and_time_of_its_last_operation(owner, drawing, paths_url):
    add = build_add(drawing)
    update = build_update(drawing, add["pathId"], strokeWidth=12.5)
    _, result = owner.connect().call("op", [add, update])

    [path] = owner.get_items(paths_url)

    assert path == {
        **update["payload"],
        "id": add["pathId"],
        "drawingId": drawing["id"],
        "authorId": owner.id,
        "updatedAt": result["serverTime"],
    }


@pytest.mark.usefixtures("two_item_pages")
def test_paths_are_paged_by_id(owner, adds, paths_url):
    pages = owner.get_pages(paths_url)

    ids = sorted(add["pathId"] for add in adds)
    assert [[path["id"] for path in page["items"]] for page in pages] == [
        ids[:2],
        ids[2:4],
        ids[4:],
    ]


@pytest.mark.usefixtures("two_item_pages", "adds")
def test_only_the_first_page_has_the_sequence_number(owner, paths_url):
    assert [page["sequenceNumber"] for page in owner.get_pages(paths_url)] == [5, None, None]


@pytest.mark.usefixtures("adds")
def test_first_page_has_the_time_of_the_last_operation(owner, paths_url, operations_url):
    expected_time = owner.get_items(operations_url)[-1]["serverTime"]

    assert owner.get(paths_url).json["serverTime"] == expected_time


@pytest.mark.parametrize("path_count", [5, 200], ids=["inline", "in a thread"])
def test_paths_are_gzipped(owner, drawing, paths_url, path_count):
    owner.connect().call("op", [build_add(drawing) for _ in range(path_count)])

    response = owner.get(paths_url, headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(response.data) == owner.get(paths_url).data


@pytest.mark.usefixtures("two_item_pages", "adds")
def test_operations_are_paged_from_since(owner, operations_url):
    pages = owner.get_pages(operations_url, since=2)

    assert [[item["sequenceNumber"] for item in page["items"]] for page in pages] == [[3, 4], [5]]


@pytest.mark.usefixtures("adds")
def test_since_past_the_head_gives_no_operations(owner, operations_url):
    assert owner.get_items(operations_url, since=2**53 - 1) == []


def test_fetched_operations_equal_the_broadcast(owner, drawing, operations_url):
    socket = owner.connect(drawing)
    add = build_add(drawing)
    layer_update = {"layerId": drawing["layers"][0]["id"], "name": '空 "\\u0000" 🎨'}
    rename = build_operation(drawing, "updateLayer", payload=layer_update)

    socket.call("op", [add, rename, build_delete(drawing, add["pathId"])])

    [broadcast] = socket.get_events("op:applied")
    assert len(broadcast) == 3
    assert owner.get_items(operations_url) == broadcast


@pytest.mark.usefixtures("adds")
def test_username_is_resolved_when_read(owner, operations_url):
    owner.put("/me/username", json={"username": "renamed"})

    assert {item["username"] for item in owner.get_items(operations_url)} == {"renamed"}
