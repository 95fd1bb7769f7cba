"""Serves the development application from one process, with its periodic tasks on timers."""

import logging
import signal
import socket
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NoReturn
from wsgiref.types import WSGIEnvironment

import click
import flask_migrate
import gevent
from flask import Flask
from gevent.event import Event
from gevent.pywsgi import WSGIHandler, WSGIServer
from sqlalchemy import make_url

from dev.app import create_app
from dev.databases import create_missing_database, create_temporary_database
from dev.environment import DevEnvironment
from dev.seed import seed_database
from lineflock.app import PERIODIC_TASKS
from lineflock.realtime.lifecycle import supervise_sockets
from lineflock.realtime.transport import SOCKET_ENVIRON_KEY
from lineflock.settings import read_environment

# Phones reach the server over the LAN.
LISTEN_HOST = "0.0.0.0"


class WebSocketHandler(WSGIHandler):
    """Hands a connection's socket to the application as gunicorn does in production."""

    def get_environ(self) -> WSGIEnvironment:
        self.socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        return {**super().get_environ(), SOCKET_ENVIRON_KEY: self.socket}

    def run_application(self) -> None:
        try:
            super().run_application()
        except StopIteration:
            # Engine.IO's signal that a WebSocket has ended and needs no HTTP response.
            self.close_connection = True


def repeat_task(app: Flask, task_name: str, interval_seconds: float) -> NoReturn:
    while True:
        app.extensions["celery"].tasks[task_name].apply()
        gevent.sleep(interval_seconds)


def serve_app(app: Flask, port: int, stop_event: Event) -> None:
    server = WSGIServer((LISTEN_HOST, port), app, handler_class=WebSocketHandler, log=None)
    try:
        server.start()
    except OSError as error:
        raise click.ClickException(f"Cannot listen on API_PORT {port}: {error}") from error
    timers = [
        gevent.spawn(repeat_task, app, task_name, interval.total_seconds())
        for task_name, interval in PERIODIC_TASKS.items()
    ]
    database_name = make_url(app.config["SQLALCHEMY_DATABASE_URI"]).database
    url = f"http://127.0.0.1:{server.server_port}"
    click.echo(f"Lineflock API listening on {url} with database {database_name}")
    supervise_sockets(app, is_running=lambda: not stop_event.is_set())
    server.close()
    gevent.killall(timers)


@click.command()
@click.option(
    "--temporary-database",
    "is_temporary",
    is_flag=True,
    help="Use a new database and media directory, and delete both on exit.",
)
def run_server(is_temporary: bool) -> None:
    """Create and migrate the database at DATABASE_URL, and serve the API on API_PORT."""
    logging.basicConfig(level=logging.WARNING)
    stop_event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, stop_event.set)

    environment = read_environment(DevEnvironment)
    database_url, media_directory = environment.database_url, environment.media_directory
    with ExitStack() as stack:
        if is_temporary:
            database_url = stack.enter_context(create_temporary_database(database_url))
            media_directory = Path(stack.enter_context(TemporaryDirectory(prefix="lineflock-")))
        else:
            create_missing_database(database_url)
        app = create_app(database_url, media_directory)
        with app.app_context():
            flask_migrate.upgrade()
            seed_database()
        serve_app(app, environment.api_port, stop_event)
