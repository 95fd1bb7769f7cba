"""Runs the production entry on gunicorn, on the same database as the in-process application."""

import pytest
from pydantic import SecretStr

from tests.support.processes import PRODUCTION_SECRET_KEY, start_production_server
from tests.support.websockets import RawSocket


@pytest.fixture
def app(app, monkeypatch):
    monkeypatch.setattr(app.extensions["settings"], "secret_key", SecretStr(PRODUCTION_SECRET_KEY))
    return app


@pytest.fixture(scope="package")
def server(migrated_app, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("gunicorn") / "server.log"
    with start_production_server(migrated_app, log_path) as server:
        yield server


@pytest.fixture
def join_room(server, drawing):
    sockets = []

    def connect_member(member):
        socket = RawSocket(server.port)
        sockets.append(socket)
        socket.authenticate(member.token)
        assert "error" not in socket.call("drawing:join", {"drawingId": drawing["id"]})
        return socket

    yield connect_member
    for socket in sockets:
        socket.websocket.shutdown()
