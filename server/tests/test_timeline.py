import pytest

from lineflock.operations import queries
from tests.support.accounts import grant_pro
from tests.support.assertions import get_error
from tests.support.drawing_state import commit_operations
from tests.support.operations import build_add, build_operation


@pytest.fixture
def timeline_url(owner, drawing):
    grant_pro(owner)
    return f"/drawings/{drawing['id']}/timeline"


def test_timeline_requires_the_callers_own_pro(editor, timeline_url):
    assert get_error(editor.get(timeline_url)) == (402, "pro_required")


def test_entries_name_their_authors(owner, editor, drawing, timeline_url):
    commit_operations(editor, build_add(drawing))
    commit_operations(owner, build_add(drawing))
    assert [item["username"] for item in owner.get_items(timeline_url)] == ["editor", "owner"]


def test_pages_hold_the_whole_log_and_its_length(owner, drawing, timeline_url, monkeypatch):
    monkeypatch.setattr(queries, "MAX_PAGE_ROWS", 2)
    commit_operations(owner, *(build_add(drawing) for _ in range(5)))
    pages = owner.get_pages(timeline_url)
    assert [item["sequenceNumber"] for page in pages for item in page["items"]] == [1, 2, 3, 4, 5]
    assert [page["sequenceNumber"] for page in pages] == [5, 5, 5]


def test_initial_layers_ignore_later_changes(owner, drawing, timeline_url):
    payload = {"layerId": drawing["layers"][0]["id"], "name": "Sky"}
    commit_operations(owner, build_operation(drawing, "updateLayer", payload=payload))
    assert owner.get(timeline_url).json["initialLayers"] == drawing["layers"]
