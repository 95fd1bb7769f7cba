"""Servers that run as child processes on loopback."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import requests

from dev.environment import SERVER_DIRECTORY
from tests.support.assertions import wait_until

PRODUCTION_SECRET_KEY = "0123456789abcdef" * 2
EXIT_TIMEOUT_SECONDS = 120


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def run_python(arguments, environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        capture_output=True,
        text=True,
        timeout=EXIT_TIMEOUT_SECONDS,
    )


@dataclass
class ServerProcess:
    process: subprocess.Popen
    port: int
    log_path: Path

    def request(self, method, path, **options):
        return requests.request(method, f"http://127.0.0.1:{self.port}{path}", **options)

    def is_healthy(self):
        assert self.process.poll() is None, self.log_path.read_text()
        try:
            return self.request("HEAD", "/health").ok
        except requests.ConnectionError:
            return False

    def stop(self):
        self.process.terminate()
        return self.process.wait(EXIT_TIMEOUT_SECONDS)


@contextmanager
def start_server(arguments, environment, port, log_path):
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            [sys.executable, *arguments],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            stdout=log_file,
            stderr=log_file,
        )
    server = ServerProcess(process, port, log_path)
    try:
        wait_until(server.is_healthy)
        yield server
    finally:
        server.stop()


@contextmanager
def create_production_environment(app):
    """Yield settings for the database of `app`. Redis and SMTP refuse every connection."""
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        address = f"127.0.0.1:{refusing_socket.getsockname()[1]}"
        yield {
            "DATABASE_URL": app.extensions["settings"].database_url,
            "MEDIA_DIRECTORY": str(app.extensions["settings"].media_directory),
            "SECRET_KEY": PRODUCTION_SECRET_KEY,
            "REDIS_URL": f"redis://{address}",
            "SMTP_URL": f"smtp://{address}",
            "MAIL_SENDER": "Lineflock <no-reply@example.com>",
            "TRUSTED_PROXY_COUNT": "1",
        }


@contextmanager
def start_production_server(app, log_path):
    port = find_free_port()
    arguments = ["-m", "gunicorn", "--workers", "1", "--bind", f"127.0.0.1:{port}"]
    with (
        create_production_environment(app) as environment,
        start_server(arguments, environment, port, log_path) as server,
    ):
        yield server
