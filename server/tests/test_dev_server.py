import re
import socket

import pytest

from dev.databases import connect_to_server
from dev.environment import DevEnvironment
from tests.support.processes import find_free_port, run_python, start_server
from tests.support.websockets import RawSocket


def start_dev_server(log_path):
    port = find_free_port()
    arguments = ["-m", "dev", "--temporary-database"]
    return start_server(arguments, {"API_PORT": str(port)}, port, log_path)


@pytest.fixture(scope="module")
def server(tmp_path_factory):
    with start_dev_server(tmp_path_factory.mktemp("dev") / "server.log") as server:
        yield server


@pytest.fixture(scope="module")
def token(server):
    credentials = {"email": "newcomer@example.com"}
    server.request("POST", "/auth/request-code", json=credentials)
    credentials |= server.request("GET", "/dev/outbox", params=credentials).json()
    return server.request("POST", "/auth/verify", json=credentials).json()["token"]


def list_database_names():
    with connect_to_server(DevEnvironment().database_url) as connection:
        return [name for (name,) in connection.execute("SELECT datname FROM pg_database")]


@pytest.mark.usefixtures("token")
def test_sign_in_code_is_printed(server):
    assert re.search(r"newcomer@example\.com: \d{6}", server.log_path.read_text())


def test_socket_accepts_the_preview_on_any_port(server, token):
    assert "sid" in RawSocket(server.port, origin="http://localhost:19006").authenticate(token)


def test_socket_accepts_the_lan_origin_of_the_api(server, token):
    headers = {"host": "192.0.2.10:5050", "origin": "http://192.0.2.10:5050"}

    assert "sid" in RawSocket(server.port, **headers).authenticate(token)


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://127.0.0.1:8099", True), ("http://localhost.example.com", False)],
)
def test_preflight_allows_only_the_preview(guest, origin, is_allowed):
    headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}

    response = guest.options("/drawings", headers=headers)

    assert (response.access_control_allow_origin == origin) is is_allowed


def test_temporary_database_is_dropped_on_exit(tmp_path):
    with start_dev_server(tmp_path / "server.log") as server:
        name = re.search(r"database (\w+)", server.log_path.read_text()).group(1)
        assert name in list_database_names()

    assert name not in list_database_names()


def test_unreachable_postgresql_gets_one_line_of_advice():
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        database_url = f"postgres://127.0.0.1:{refusing_socket.getsockname()[1]}/lineflock"

        result = run_python(["-m", "dev"], {"DATABASE_URL": database_url})

    [line] = result.stderr.splitlines()
    assert "start it, or set DATABASE_URL" in line
