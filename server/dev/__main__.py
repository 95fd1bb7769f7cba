"""The development server: `python -m dev`."""

from gevent import monkey

# psycopg chooses how it waits for the network on import, so patch before importing the server.
monkey.patch_all()

from dev.server import run_server  # noqa: E402

run_server()
