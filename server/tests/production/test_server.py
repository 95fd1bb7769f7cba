import json

import pytest
import websocket

from tests.support.assertions import get_error
from tests.support.operations import build_add
from tests.support.processes import start_production_server
from tests.support.websockets import RawSocket


def read_request_record(server, response):
    records = map(json.loads, server.log_path.read_text().splitlines())
    request_id = response.headers["X-Request-ID"]
    return next(record for record in records if record.get("request_id") == request_id)


def test_outbox_does_not_exist(server):
    assert server.request("GET", "/dev/outbox").status_code == 404


def test_readiness_fails_without_redis(server):
    assert server.request("GET", "/ready").status_code == 503


def test_sign_in_is_refused_while_rate_limits_cannot_be_counted(server):
    response = server.request("POST", "/auth/request-code", json={"email": "ada@example.com"})

    assert get_error(response.json()) == (503, "service_unavailable")


def test_room_keeps_drawing_without_redis(owner, editor, drawing, join_room):
    receiver = join_room(editor)

    result = join_room(owner).call("op", build_add(drawing))

    assert receiver.read_event("op:applied")[0].items() >= result.items()


def test_request_is_logged_as_json_without_its_query(server, owner):
    headers = {"Authorization": f"Bearer {owner.token}"}

    response = server.request("GET", "/me?q=private", headers=headers)

    expected = {"method": "GET", "path": "/me", "status": 200, "user_id": owner.id}
    assert read_request_record(server, response).items() >= expected.items()


def test_log_holds_no_token(server, owner, join_room):
    server.request("GET", "/me", headers={"Authorization": f"Bearer {owner.token}"})
    join_room(owner)

    assert owner.token not in server.log_path.read_text()


def test_client_address_comes_from_the_trusted_proxy_only(server):
    headers = {"X-Forwarded-For": "192.0.2.1, 192.0.2.2"}

    response = server.request("GET", "/me", headers=headers)

    assert read_request_record(server, response)["client_address"] == "192.0.2.2"


def test_refused_handshake_carries_the_error(server):
    answer = RawSocket(server.port).authenticate("invalid")

    assert get_error(answer["data"]) == (401, "unauthorized")


def test_handshake_accepts_the_https_origin_of_the_api(server, owner):
    socket = RawSocket(server.port, origin=f"https://127.0.0.1:{server.port}")

    assert "sid" in socket.authenticate(owner.token)


def test_handshake_refuses_the_origin_of_the_preview(server):
    with pytest.raises(websocket.WebSocketBadStatusException, match="400"):
        RawSocket(server.port, origin="http://localhost:8081")


def test_removal_in_another_process_kicks_the_socket(owner, editor, drawing, join_room):
    socket = join_room(editor)

    owner.delete(f"/drawings/{drawing['id']}/participants/{editor.id}")

    assert socket.read_event("kicked") == {"drawingId": drawing["id"], "reason": "removed"}


def test_sign_out_in_another_process_disconnects_the_socket(owner, join_room):
    socket = join_room(owner)

    owner.post("/auth/sign-out")

    assert socket.read_packet("4") == "41"


def test_shutdown_closes_the_transport_so_that_clients_reconnect(app, owner, tmp_path):
    with start_production_server(app, tmp_path / "server.log") as server:
        socket = RawSocket(server.port)
        socket.authenticate(owner.token)

    # A Socket.IO disconnect packet would stop the client from reconnecting.
    with pytest.raises(ConnectionError):
        socket.read_packet("41")
    assert "graceful timeout" not in server.log_path.read_text()
