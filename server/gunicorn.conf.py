"""gunicorn's settings. `PORT` or `--bind` sets the address, `WEB_CONCURRENCY` the process count.

A worker applies gevent's patches after it forks, and psycopg must be imported after them. So this
file imports the application only inside hooks, and `preload_app` must stay off.
"""

from typing import Any

from lineflock.log_format import LOGGING_CONFIG
from lineflock.production_settings import ProductionSettings
from lineflock.settings import read_environment

wsgi_app = "wsgi:app"
worker_class = "gevent"
worker_connections = 5000
logconfig_dict = LOGGING_CONFIG
control_socket_disable = True


def on_starting(_arbiter: Any) -> None:
    # gunicorn would restart a worker that exits because of its settings, again and again.
    read_environment(ProductionSettings)


def post_worker_init(worker: Any) -> None:
    import gevent

    from lineflock.realtime.lifecycle import supervise_sockets

    gevent.spawn(supervise_sockets, worker.wsgi, lambda: worker.alive)
