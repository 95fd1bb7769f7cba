import re
from uuid import uuid4

from tests.support.accounts import run_command, suspend_member
from tests.support.assertions import get_error
from tests.support.chat import send_message
from tests.support.drawing_state import publish_drawing
from tests.support.operations import build_add


def post_report(member, subject_type, subject_id, **fields):
    body = {"subjectType": subject_type, "subjectId": subject_id, "reason": "spam", **fields}
    return member.post("/reports", json=body)


def list_reports(app, *options):
    result = run_command(app, "moderation", "list-reports", *options)
    assert result.exit_code == 0, result.output
    return result.output


def list_report_ids(app):
    return re.findall(r"^Report (\d+):", list_reports(app), re.MULTILINE)


def test_ten_reports_await_review_and_change_nothing(app, create_member, editor, drawing):
    for _ in range(10):
        post_report(create_member(), "user", editor.id)
    assert len(list_report_ids(app)) == 10
    assert get_error(editor.connect().call("op", build_add(drawing))) is None


def test_repeated_report_is_stored_once(app, owner, stranger):
    post_report(stranger, "user", owner.id)
    assert post_report(stranger, "user", owner.id).status_code == 204
    assert len(list_report_ids(app)) == 1


def test_report_keeps_the_title_that_was_reported(app, owner, editor, drawing):
    post_report(editor, "drawing", drawing["id"])
    owner.patch(f"/drawings/{drawing['id']}", json={"title": "Renamed"})
    assert drawing["title"] in list_reports(app)


def test_stranger_cannot_report_a_private_drawing(stranger, drawing):
    assert get_error(post_report(stranger, "drawing", drawing["id"])) == (403, "not_participant")


def test_removed_participant_can_report_a_private_drawing(owner, editor, drawing):
    owner.delete(f"/drawings/{drawing['id']}/participants/{editor.id}")
    assert post_report(editor, "drawing", drawing["id"]).status_code == 204


def test_message_report_requires_its_drawing(owner):
    assert get_error(post_report(owner, "message", str(uuid4()))) == (422, "validation_failed")


def test_message_of_another_drawing_is_not_found(owner, editor, drawing):
    message = send_message(owner, owner.create_drawing())
    response = post_report(editor, "message", message["id"], drawingId=drawing["id"])
    assert get_error(response) == (404, "message_not_found")


def test_list_escapes_control_characters(app, owner, editor, drawing):
    message = send_message(editor, drawing, "a\x1b[2J\nb")
    post_report(owner, "message", message["id"], drawingId=drawing["id"])
    assert r"a\x1b[2J\nb" in list_reports(app)


def test_report_outlives_the_reporters_account(app, owner, stranger):
    post_report(stranger, "user", owner.id)
    stranger.delete("/me")
    assert "a deleted account" in list_reports(app)


def test_resolved_report_moves_to_the_resolved_list(app, owner, stranger):
    post_report(stranger, "user", owner.id)
    run_command(app, "moderation", "resolve-report", *list_report_ids(app), "--note", "Not spam")
    assert list_report_ids(app) == []
    assert "Not spam" in list_reports(app, "--resolved")


def test_unknown_report_id_resolves_nothing(app, owner, stranger):
    post_report(stranger, "user", owner.id)
    report_ids = list_report_ids(app)
    result = run_command(app, "moderation", "resolve-report", *report_ids, "999999", "--note", "x")
    assert (result.exit_code, list_report_ids(app)) == (1, report_ids)


def test_take_down_closes_the_drawing(app, owner, drawing):
    socket = owner.connect(drawing)
    run_command(app, "moderation", "take-down", drawing["id"], "--yes")
    assert socket.get_events("kicked") == [{"drawingId": drawing["id"], "reason": "deleted"}]


def test_suspension_closes_open_sockets(owner):
    socket = owner.connect()
    suspend_member(owner)
    assert not socket.is_connected()


def test_suspension_unlists_the_accounts_drawings(owner, stranger, drawing):
    publish_drawing(owner, drawing)
    suspend_member(owner)
    assert stranger.get_items("/community") == []


def test_unsuspended_account_works_again(app, owner):
    suspend_member(owner)
    run_command(app, "moderation", "unsuspend", "owner")
    assert owner.get("/drawings").status_code == 200
