from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import UUID

import pytest
from sqlalchemy import delete, text
from sqlalchemy.exc import OperationalError

from lineflock.accounts.models import User, UserSession
from lineflock.database import db
from lineflock.drawings.models import Role
from lineflock.operations import group_commit, log_writer
from lineflock.operations.locked_log import lock_log
from lineflock.operations.prepared import prepare_operation
from lineflock.participants.services import set_participant_role
from tests.support.assertions import get_error, wait_until
from tests.support.operations import build_add, build_delete, build_update


@pytest.fixture
def socket(owner, drawing):
    return owner.connect(drawing)


def get_log(member, drawing):
    return member.get_items(f"/drawings/{drawing['id']}/operations")


def submit_as_one_group(drawing, sockets):
    """Send an add from each socket while the drawing's commit queue is busy."""
    queue = group_commit.commit_queues[UUID(drawing["id"])] = group_commit.CommitQueue()
    with ThreadPoolExecutor(len(sockets)) as executor, queue.lock:
        futures = [executor.submit(socket.call, "op", build_add(drawing)) for socket in sockets]
        wait_until(lambda: len(queue.submissions) == len(sockets))
    return [future.result() for future in futures]


def submit_during_transaction(app, socket, operation, change_drawing):
    """Send `operation` while a transaction that ran `change_drawing` holds the drawing's lock."""
    count_waiting = text(
        "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    with ThreadPoolExecutor(1) as executor, app.app_context():
        change_drawing()
        future = executor.submit(socket.call, "op", operation)
        wait_until(lambda: db.session.scalar(count_waiting))
        db.session.commit()
    return future.result()


def test_single_operation_gets_a_single_result(owner, drawing, socket):
    operation = build_add(drawing)

    result = socket.call("op", operation)

    server_time = get_log(owner, drawing)[0]["serverTime"]
    assert result == {"id": operation["id"], "sequenceNumber": 1, "serverTime": server_time}


def test_room_receives_the_operation_with_its_author(owner, editor, drawing, socket):
    operation = build_add(drawing)

    result = editor.connect().call("op", {**operation, "userId": owner.id, "username": "owner"})

    expected = {**operation, **result, "userId": editor.id, "username": "editor"}
    assert socket.get_events("op:applied") == [[expected]]


def test_other_rooms_receive_nothing(owner, socket):
    socket.call("op", build_add(owner.create_drawing()))

    assert socket.get_events("op:applied") == []


def test_server_time_increases_when_the_clock_goes_back(drawing, socket, monkeypatch):
    results = [socket.call("op", build_add(drawing))]
    monkeypatch.setattr(log_writer, "get_current_time", lambda: datetime(2001, 1, 1, tzinfo=UTC))

    results += socket.call("op", [build_add(drawing), build_add(drawing)])

    assert results[0]["serverTime"] < results[1]["serverTime"] < results[2]["serverTime"]


def test_client_time_with_any_offset_is_logged_in_utc(owner, drawing, socket):
    socket.call("op", {**build_add(drawing), "clientTime": "2026-03-04T23:30:00+23:00"})

    assert [item["clientTime"] for item in get_log(owner, drawing)] == [
        "2026-03-04T00:30:00.000000Z"
    ]


def test_repeated_id_gets_its_first_result(drawing, socket):
    operation = build_add(drawing)
    first_result = socket.call("op", operation)

    assert socket.call("op", operation) == first_result


def test_repeated_add_does_not_restore_a_deleted_path(owner, drawing, socket):
    add = build_add(drawing)
    socket.call("op", [add, build_delete(drawing, add["pathId"])])

    socket.call("op", add)

    assert owner.get_items(f"/drawings/{drawing['id']}/paths") == []


def test_id_repeated_within_a_call_is_logged_once(owner, drawing, socket):
    socket.call("op", [build_add(drawing)] * 2)

    assert len(get_log(owner, drawing)) == 1


def test_ids_are_scoped_to_their_drawing(owner, drawing, socket):
    other_drawing = owner.create_drawing()
    first = build_add(drawing)
    socket.call("op", first)

    socket.call(
        "op", {**build_add(other_drawing, first["pathId"], kind="shape"), "id": first["id"]}
    )

    assert [item["id"] for item in get_log(owner, other_drawing)] == [first["id"]]


def test_path_keeps_its_first_author(owner, editor, drawing, socket):
    add = build_add(drawing)
    socket.call("op", [add, build_delete(drawing, add["pathId"])])

    editor.connect().call("op", build_add(drawing, add["pathId"]))

    assert owner.get_items(f"/drawings/{drawing['id']}/paths")[0]["authorId"] == owner.id


def test_kind_cannot_change_even_after_a_delete(drawing, socket):
    add = build_add(drawing)
    socket.call("op", [add, build_delete(drawing, add["pathId"])])

    result = socket.call("op", build_update(drawing, add["pathId"], kind="shape"))

    assert get_error(result) == (409, "path_identity_changed")


def test_rejection_rejects_the_rest_of_its_change_set(drawing, socket):
    first = build_add(drawing)
    rest = [build_add(drawing, opacity=2), build_delete(drawing, first["pathId"])]
    change_set = [first, *({**item, "changeSetId": first["changeSetId"]} for item in rest)]

    results = socket.call("op", change_set)

    expected = [None, (422, "validation_failed"), (409, "change_set_rejected")]
    assert [get_error(result) for result in results] == expected


def test_later_change_sets_continue_without_a_gap(drawing, socket):
    operations = [build_add(drawing), build_add(drawing, opacity=2), build_add(drawing)]

    results = socket.call("op", operations)

    assert [result.get("sequenceNumber") for result in results] == [1, None, 2]


def test_rejected_id_can_be_sent_again(drawing, socket):
    operation = build_add(drawing)
    socket.call("op", {**operation, "payload": None})

    assert socket.call("op", operation)["sequenceNumber"] == 1


def test_failed_commit_has_no_effect(owner, drawing, socket, monkeypatch):
    def fail_commit():
        raise OperationalError("COMMIT", {}, Exception("connection lost"))

    monkeypatch.setattr(group_commit, "commit_transaction", fail_commit)

    result = socket.call("op", build_add(drawing))

    assert get_error(result) == (503, "service_unavailable")
    assert socket.get_events("op:applied") == get_log(owner, drawing) == []


def test_waiting_calls_share_one_broadcast(editor, drawing, socket):
    submit_as_one_group(drawing, [editor.connect() for _ in range(3)])

    [broadcast] = socket.get_events("op:applied")
    assert [operation["sequenceNumber"] for operation in broadcast] == [1, 2, 3]


def test_each_call_of_a_group_is_authorized_separately(editor, viewer, stranger, drawing):
    sockets = [member.connect() for member in (viewer, editor, stranger)]

    results = submit_as_one_group(drawing, sockets)

    expected = [(403, "view_only"), None, (403, "not_participant")]
    assert [get_error(result) for result in results] == expected


def test_role_change_during_the_wait_for_the_lock_applies(app, owner, editor, drawing):
    def demote_editor():
        user = db.session.get(User, owner.id)
        set_participant_role(user, UUID(drawing["id"]), UUID(editor.id), Role.VIEWER)

    result = submit_during_transaction(app, editor.connect(), build_add(drawing), demote_editor)

    assert get_error(result) == (403, "view_only")


def test_sign_out_during_the_wait_for_the_lock_applies(app, editor, drawing):
    def revoke_sessions():
        # This lock leaves the drawing's row unchanged.
        lock_log(UUID(drawing["id"]), [])
        db.session.execute(delete(UserSession))

    result = submit_during_transaction(app, editor.connect(), build_add(drawing), revoke_sessions)

    assert get_error(result) == (401, "unauthorized")


def test_id_logged_during_the_wait_for_the_lock_gets_its_first_result(app, owner, drawing, socket):
    operation = build_add(drawing)

    def log_operation():
        prepared = prepare_operation(operation)
        writer = log_writer.LogWriter(lock_log(UUID(drawing["id"]), [prepared]))
        writer.append_operation(log_writer.Author(owner.id, owner.username), prepared)
        writer.write_rows()

    result = submit_during_transaction(app, socket, operation, log_operation)

    assert result["sequenceNumber"] == 1


def test_upper_case_id_repeats_its_lower_case_form(drawing, socket):
    operation = build_add(drawing)

    results = socket.call("op", [operation, {**operation, "id": operation["id"].upper()}])

    assert results[0] == results[1]


def test_oversized_broadcast_carries_only_the_last_operation(drawing, socket, monkeypatch):
    monkeypatch.setattr(log_writer, "MAX_BROADCAST_PAYLOAD_BYTES", 1000)

    socket.call("op", [build_add(drawing) for _ in range(10)])

    [[operation]] = socket.get_events("op:applied")
    assert operation["sequenceNumber"] == 10
