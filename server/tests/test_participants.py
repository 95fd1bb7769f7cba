from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from lineflock.participants import services
from tests.support.assertions import get_error
from tests.support.operations import build_add


@pytest.fixture
def drawing_url(drawing):
    return f"/drawings/{drawing['id']}"


@pytest.fixture
def participants_url(drawing_url):
    return f"{drawing_url}/participants"


def test_code_ignores_case_spaces_and_hyphens(drawing, stranger):
    code = drawing["joinCode"].lower()

    response = stranger.post("/join", json={"code": f" {code[:2]} {code[2:4]}-{code[4:]}\n"})

    assert (response.json["id"], response.json["role"]) == (drawing["id"], "editor")


@pytest.mark.parametrize("body", [{}, {"code": "ABCDEF", "drawingId": str(uuid4())}])
def test_join_takes_exactly_one_of_code_and_id(stranger, body):
    assert get_error(stranger.post("/join", json=body)) == (422, "validation_failed")


def test_joining_twice_takes_one_slot(drawing, editor):
    assert editor.join(drawing)["participantCount"] == 2


def test_simultaneous_joins_stop_at_50_participants(
    owner, drawing, participants_url, create_member
):
    members = [create_member() for _ in range(54)]
    body = {"code": drawing["joinCode"]}

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda member: member.post("/join", json=body), members))

    assert Counter(map(get_error, responses)) == {None: 49, (409, "drawing_full"): 5}
    assert len(owner.get_items(participants_url)) == 50


@pytest.mark.parametrize(("wrong_code_count", "expected_status"), [(9, 200), (10, 429)])
def test_ten_wrong_codes_block_even_a_correct_one(
    drawing, stranger, wrong_code_count, expected_status
):
    for _ in range(wrong_code_count):
        stranger.post("/join", json={"code": "000000"})

    response = stranger.post("/join", json={"code": drawing["joinCode"]})

    assert response.status_code == expected_status


def test_private_drawing_cannot_be_joined_by_id(drawing, stranger):
    response = stranger.post("/join", json={"drawingId": drawing["id"]})

    assert get_error(response) == (404, "drawing_not_found")


def test_community_drawing_can_be_joined_by_id(owner, drawing, drawing_url, stranger):
    owner.patch(drawing_url, json={"visibility": "community"})

    assert stranger.post("/join", json={"drawingId": drawing["id"]}).json["role"] == "editor"


def test_newcomer_gets_the_role_that_the_owner_chose(owner, drawing, drawing_url, stranger):
    owner.patch(drawing_url, json={"newcomerRole": "viewer"})

    assert stranger.join(drawing)["role"] == "viewer"


def test_leaving_frees_a_slot(owner, editor, drawing_url, participants_url):
    editor.delete(f"{participants_url}/{editor.id}")

    assert owner.get(drawing_url).json["participantCount"] == 1


def test_leaving_exits_the_room_without_a_kick(owner, editor, drawing, participants_url):
    socket = editor.connect(drawing)

    editor.delete(f"{participants_url}/{editor.id}")
    owner.connect().call("op", build_add(drawing))

    assert socket.get_events("kicked") == socket.get_events("op:applied") == []


def test_role_is_kept_for_a_return(viewer, drawing, participants_url):
    viewer.delete(f"{participants_url}/{viewer.id}")

    assert viewer.join(drawing)["role"] == "viewer"


def test_owner_cannot_leave(owner, participants_url):
    assert get_error(owner.delete(f"{participants_url}/{owner.id}")) == (409, "owner_is_permanent")


def test_nobody_can_be_made_owner(owner, editor, participants_url):
    response = owner.patch(f"{participants_url}/{editor.id}", json={"role": "owner"})

    assert get_error(response) == (422, "validation_failed")


def test_role_change_applies_to_an_open_socket(owner, editor, drawing, participants_url):
    socket = editor.connect(drawing)

    owner.patch(f"{participants_url}/{editor.id}", json={"role": "viewer"})

    assert get_error(socket.call("op", build_add(drawing))) == (403, "view_only")


def test_removing_a_non_participant_is_refused(owner, stranger, participants_url):
    response = owner.delete(f"{participants_url}/{stranger.id}")

    assert get_error(response) == (404, "participant_not_found")


def test_removal_kicks_only_the_removed_user(owner, editor, drawing, participants_url):
    owner_socket, editor_socket = owner.connect(drawing), editor.connect(drawing)

    owner.delete(f"{participants_url}/{editor.id}")

    assert editor_socket.get_events("kicked") == [{"drawingId": drawing["id"], "reason": "removed"}]
    assert owner_socket.get_events("kicked") == []


def test_removed_user_receives_no_later_operations(owner, editor, drawing, participants_url):
    socket = editor.connect(drawing)

    owner.delete(f"{participants_url}/{editor.id}")
    owner.connect().call("op", build_add(drawing))

    assert socket.get_events("op:applied") == []


def test_removing_someone_who_left_frees_no_slot(owner, editor, drawing_url, participants_url):
    editor.delete(f"{participants_url}/{editor.id}")

    owner.delete(f"{participants_url}/{editor.id}")

    assert owner.get(drawing_url).json["participantCount"] == 1


def test_removed_user_cannot_rejoin_with_the_same_code(owner, editor, drawing, participants_url):
    owner.delete(f"{participants_url}/{editor.id}")

    response = editor.post("/join", json={"code": drawing["joinCode"]})

    assert get_error(response) == (403, "participant_removed")


def test_removed_user_cannot_rejoin_by_id(owner, editor, drawing, drawing_url, participants_url):
    owner.patch(drawing_url, json={"visibility": "community"})
    owner.delete(f"{participants_url}/{editor.id}")
    owner.post(f"{drawing_url}/join-code")

    response = editor.post("/join", json={"drawingId": drawing["id"]})

    assert get_error(response) == (403, "participant_removed")


def test_removed_user_can_rejoin_with_a_newer_code(owner, editor, drawing_url, participants_url):
    owner.delete(f"{participants_url}/{editor.id}")

    drawing = owner.post(f"{drawing_url}/join-code").json

    assert editor.join(drawing)["participantCount"] == 2


def test_list_has_active_participants_in_joining_order(
    owner, editor, viewer, participants_url, monkeypatch
):
    monkeypatch.setattr(services, "PAGE_SIZE", 1)
    editor.delete(f"{participants_url}/{editor.id}")

    items = viewer.get_items(participants_url)

    assert [item["userId"] for item in items] == [owner.id, viewer.id]


def test_owner_can_list_former_participants(owner, editor, viewer, participants_url):
    editor.delete(f"{participants_url}/{editor.id}")
    owner.delete(f"{participants_url}/{viewer.id}")

    items = owner.get_items(participants_url, includeFormer="true")

    assert [item["status"] for item in items] == ["active", "left", "removed"]


def test_editor_cannot_list_former_participants(editor, participants_url):
    assert get_error(editor.get(f"{participants_url}?includeFormer=true")) == (403, "owner_only")
