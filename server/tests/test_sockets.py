import pytest
from sqlalchemy import update

from lineflock.database import db
from lineflock.drawings import events
from lineflock.drawings.access import load_drawing
from lineflock.drawings.models import Participant, ParticipantStatus
from lineflock.realtime.connections import get_connections
from lineflock.realtime.revalidation import revalidate_connections
from tests.support.assertions import get_error
from tests.support.members import Socket
from tests.support.operations import build_add

HEAD_EVENTS = ["drawing:join", "drawing:head"]


@pytest.fixture
def results(owner, drawing):
    return owner.connect().call("op", [build_add(drawing), build_add(drawing)])


def remove_participants(app):
    """Commit the removal without telling any socket."""
    with app.app_context():
        db.session.execute(update(Participant).values(status=ParticipantStatus.REMOVED))
        db.session.commit()


@pytest.mark.parametrize("auth", [None, {}, {"token": 1}, {"token": "a.b.c"}, {"token": "\ud800"}])
def test_handshake_needs_a_valid_token(app, auth, caplog):
    assert not Socket(app, auth).is_connected()
    assert caplog.records == []


def test_unknown_event_is_acknowledged(owner):
    assert get_error(owner.connect().call("missing", {})) == (404, "unknown_event")


@pytest.mark.parametrize("event_name", ["connect", "disconnect", 7])
def test_reserved_or_non_text_event_name_is_refused(owner, event_name):
    assert get_error(owner.connect().call(event_name, "reason")) == (400, "malformed_packet")


@pytest.mark.usefixtures("results")
@pytest.mark.parametrize("event_name", [*HEAD_EVENTS, "drawing:leave"])
def test_acknowledgement_has_the_head_sequence_number(owner, drawing, event_name):
    assert owner.connect().call(event_name, {"drawingId": drawing["id"]}) == {"sequenceNumber": 2}


def test_join_does_not_wait_for_a_long_transaction(app, editor, drawing):
    socket = editor.connect()

    with app.app_context():
        load_drawing(drawing["id"], lock=True)
        acknowledgement = socket.call("drawing:join", {"drawingId": drawing["id"]})

    assert acknowledgement == {"sequenceNumber": 0}


def test_removal_during_a_join_kicks_the_socket(app, editor, drawing, monkeypatch):
    monkeypatch.setattr(events, "check_log_contains", lambda *_: remove_participants(app))
    socket = editor.connect()

    result = socket.call("drawing:join", {"drawingId": drawing["id"]})

    assert get_error(result) == (403, "participant_removed")
    assert socket.get_events("kicked") == [{"drawingId": drawing["id"], "reason": "removed"}]


def test_leaving_the_room_stops_broadcasts(owner, drawing):
    socket = owner.connect(drawing)

    socket.call("drawing:leave", {"drawingId": drawing["id"]})
    socket.call("op", build_add(drawing))

    assert socket.get_events("op:applied") == []


@pytest.mark.parametrize("event_name", HEAD_EVENTS)
@pytest.mark.parametrize("result_index", [0, 1])
def test_confirmed_operation_in_the_log_passes(owner, drawing, results, event_name, result_index):
    payload = {"drawingId": drawing["id"], **results[result_index]}

    assert owner.connect().call(event_name, payload) == {"sequenceNumber": 2}


@pytest.mark.usefixtures("results")
@pytest.mark.parametrize("event_name", HEAD_EVENTS)
@pytest.mark.parametrize("sequence_number", [1, 2, 3])
def test_operation_lost_in_a_restore_is_reported(owner, drawing, event_name, sequence_number):
    payload = {
        "drawingId": drawing["id"],
        "sequenceNumber": sequence_number,
        "serverTime": "2020-01-01T00:00:00.000001Z",
    }

    assert get_error(owner.connect().call(event_name, payload)) == (409, "log_diverged")


def test_periodic_revalidation_kicks_without_a_notification(app, editor, drawing):
    socket = editor.connect(drawing)
    remove_participants(app)

    with app.app_context():
        revalidate_connections(list(get_connections().values()))

    assert socket.get_events("kicked") == [{"drawingId": drawing["id"], "reason": "removed"}]


def test_disconnect_forgets_the_connection(app, owner, drawing):
    owner.connect(drawing).client.disconnect()

    assert app.extensions["connections"] == {}
