import re
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from lineflock.drawings import services
from tests.support.assertions import get_error

PALETTE_FIELDS = {
    "defaultPaletteId": "6f1c5a52-6f0f-4c56-9d0a-3f6f5f6b1c11",
    "defaultPalette": {"name": "Sea", "swatches": ["#003366", "#AACCEE"]},
}


@pytest.fixture
def drawing_url(drawing):
    return f"/drawings/{drawing['id']}"


def build_layers():
    return [
        {"id": str(uuid4()), "name": f"Plane {index}", "visible": index != 1, "locked": index == 2}
        for index in range(5)
    ]


def test_new_drawing_is_private_and_owned_by_its_creator(owner, drawing):
    expected = {"visibility": "private", "ownerId": owner.id, "role": "owner", "sequenceNumber": 0}

    assert drawing.items() >= expected.items()


def test_new_drawing_has_five_default_layers(drawing):
    assert [layer["index"] for layer in drawing["layers"]] == [0, 1, 2, 3, 4]


def test_join_code_has_six_unambiguous_characters(drawing):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{6}", drawing["joinCode"])


def test_supplied_layers_are_kept_in_order(owner):
    layers = build_layers()

    drawing = owner.create_drawing(layers=layers)

    assert drawing["layers"] == [{**layer, "index": index} for index, layer in enumerate(layers)]


@pytest.mark.parametrize("layers", [build_layers()[:4], build_layers()[:1] * 5])
def test_layers_must_be_five_distinct_ones(owner, layers):
    response = owner.post("/drawings", json={"id": str(uuid4()), "title": "A", "layers": layers})

    assert response.json["error"]["message"].startswith("layers: ")


def test_title_length_counts_code_points_after_trimming(owner):
    assert owner.create_drawing(title=f" {'🎨' * 60} ")["title"] == "🎨" * 60


@pytest.mark.parametrize("title", ["", "   ", "x" * 61, "a\x00b", "a\ud800b", None], ids=ascii)
def test_invalid_title_stores_nothing(owner, title):
    response = owner.post("/drawings", json={"id": str(uuid4()), "title": title})

    assert response.json["error"]["message"].startswith("title: ")
    assert owner.get_items("/drawings") == []


def test_repeated_creation_returns_the_first_drawing(owner, drawing):
    assert owner.create_drawing(id=drawing["id"], title="Another title") == drawing


def test_simultaneous_retries_create_one_drawing(owner):
    drawing_id = str(uuid4())

    with ThreadPoolExecutor(4) as executor:
        drawings = list(executor.map(lambda _: owner.create_drawing(id=drawing_id), range(4)))

    assert drawings == owner.get_items("/drawings") * 4


def test_id_of_another_users_drawing_is_refused(drawing, stranger):
    response = stranger.post("/drawings", json={"id": drawing["id"], "title": "Mine"})

    assert get_error(response) == (409, "drawing_id_taken")


def test_id_of_a_deleted_drawing_is_refused(owner, drawing, drawing_url):
    owner.delete(drawing_url)

    response = owner.post("/drawings", json={"id": drawing["id"], "title": "Again"})

    assert get_error(response) == (409, "drawing_id_taken")


def test_list_has_owned_and_joined_drawings_newest_first(editor, monkeypatch):
    monkeypatch.setattr(services, "PAGE_SIZE", 2)
    editor.create_drawing(title="Second")
    editor.create_drawing(title="Third")

    items = editor.get_items("/drawings")

    expected = [("Third", "owner"), ("Second", "owner"), ("Harbour", "editor")]
    assert [(item["title"], item["role"]) for item in items] == expected


def test_rename_changes_no_other_setting(owner, drawing_url):
    settings = {"visibility": "community", "newcomerRole": "viewer", **PALETTE_FIELDS}
    owner.patch(drawing_url, json=settings)

    response = owner.patch(drawing_url, json={"title": "Lighthouse"})

    assert response.json.items() >= {"title": "Lighthouse", **settings}.items()


def test_update_is_announced_to_the_room(owner, editor, drawing, drawing_url):
    socket = editor.connect(drawing)

    owner.patch(drawing_url, json={"title": "Lighthouse"})

    assert socket.get_events("drawing:updated") == [{"drawingId": drawing["id"]}]


def test_participants_see_the_default_palette(owner, editor, drawing_url):
    owner.patch(drawing_url, json=PALETTE_FIELDS)

    assert editor.get(drawing_url).json.items() >= PALETTE_FIELDS.items()


def test_null_clears_the_default_palette(owner, drawing_url):
    owner.patch(drawing_url, json=PALETTE_FIELDS)

    response = owner.patch(drawing_url, json=dict.fromkeys(PALETTE_FIELDS))

    assert response.json.items() >= dict.fromkeys(PALETTE_FIELDS).items()


def test_palette_id_requires_its_swatches(owner, drawing_url):
    response = owner.patch(drawing_url, json={"defaultPaletteId": str(uuid4())})

    assert get_error(response) == (422, "validation_failed")


def test_going_private_regenerates_the_join_code(owner, drawing, drawing_url):
    owner.patch(drawing_url, json={"visibility": "community"})

    response = owner.patch(drawing_url, json={"visibility": "private"})

    assert response.json["joinCode"] != drawing["joinCode"]


def test_staying_private_keeps_the_join_code(owner, drawing, drawing_url):
    response = owner.patch(drawing_url, json={"visibility": "private"})

    assert response.json["joinCode"] == drawing["joinCode"]


def test_regeneration_invalidates_the_previous_code(owner, stranger, drawing, drawing_url):
    owner.post(f"{drawing_url}/join-code")

    response = stranger.post("/join", json={"code": drawing["joinCode"]})

    assert get_error(response) == (404, "invalid_join_code")


def test_deleted_drawing_leaves_the_list(owner, editor, drawing_url):
    owner.delete(drawing_url)

    assert editor.get_items("/drawings") == []


def test_deletion_kicks_the_room(owner, editor, drawing, drawing_url):
    socket = editor.connect(drawing)

    owner.delete(drawing_url)

    assert socket.get_events("kicked") == [{"drawingId": drawing["id"], "reason": "deleted"}]
