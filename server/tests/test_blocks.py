from uuid import uuid4

from tests.support.assertions import get_error
from tests.support.chat import fetch_message_texts, send_message
from tests.support.drawing_state import publish_drawing


def test_repeated_block_is_listed_once(owner, stranger):
    owner.put(f"/blocks/{stranger.id}")
    assert owner.put(f"/blocks/{stranger.id}").status_code == 204
    assert owner.get_items("/blocks") == [{"userId": stranger.id, "username": "stranger"}]


def test_block_hides_messages_only_from_the_blocker(owner, editor, viewer, drawing):
    send_message(editor, drawing)
    viewer.put(f"/blocks/{editor.id}")
    assert fetch_message_texts(viewer, drawing) == []
    assert fetch_message_texts(owner, drawing) == ["Hello"]


def test_block_hides_listings_in_both_directions(owner, stranger, drawing):
    publish_drawing(owner, drawing)
    publish_drawing(stranger, stranger.create_drawing())
    owner.put(f"/blocks/{stranger.id}")
    for member in (owner, stranger):
        assert [item["ownerId"] for item in member.get_items("/community")] == [member.id]


def test_block_prevents_a_return_after_leaving(owner, editor, drawing):
    editor.delete(f"/drawings/{drawing['id']}/participants/{editor.id}")
    owner.put(f"/blocks/{editor.id}")
    response = editor.post("/join", json={"code": drawing["joinCode"]})
    assert get_error(response) == (403, "blocked_by_owner")


def test_unblocked_user_can_join(owner, stranger, drawing):
    owner.put(f"/blocks/{stranger.id}")
    owner.delete(f"/blocks/{stranger.id}")
    assert stranger.join(drawing)["role"] == "editor"


def test_blocking_oneself_is_refused(owner):
    assert get_error(owner.put(f"/blocks/{owner.id}")) == (422, "validation_failed")


def test_blocking_an_unknown_user_is_refused(owner):
    assert get_error(owner.put(f"/blocks/{uuid4()}")) == (404, "user_not_found")
