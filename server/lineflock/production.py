"""The production application, configured from environment variables alone."""

from typing import Any
from urllib.parse import unquote

from werkzeug.middleware.proxy_fix import ProxyFix

from lineflock.app import create_app
from lineflock.production_settings import SMTP_PORTS, ProductionSettings
from lineflock.realtime.room_manager import RedisRoomManager
from lineflock.routing import ApiApplication

# A Redis that stops answering must fail its callers quickly, not hold them.
REDIS_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 1, "socket_keepalive": True}


def create_mail_config(settings: ProductionSettings) -> dict[str, Any]:
    url = settings.smtp_url
    return {
        "MAIL_SERVER": url.host,
        "MAIL_PORT": url.port or SMTP_PORTS[url.scheme],
        "MAIL_USE_SSL": url.scheme == "smtps",
        "MAIL_USE_TLS": url.scheme == "smtp+starttls",
        "MAIL_USERNAME": unquote(url.username or ""),
        "MAIL_PASSWORD": unquote(url.password or ""),
        "MAIL_DEFAULT_SENDER": str(settings.mail_sender),
    }


def create_production_app(settings: ProductionSettings) -> ApiApplication:
    redis_url = str(settings.redis_url)
    client_manager = RedisRoomManager(redis_url, "lineflock", redis_options=REDIS_OPTIONS)
    extension_config = {
        **create_mail_config(settings),
        "RATELIMIT_STORAGE_URI": redis_url,
        "RATELIMIT_STORAGE_OPTIONS": REDIS_OPTIONS,
        "CELERY": {"broker_url": redis_url, "broker_connection_max_retries": None},
        "SOCKETIO": {"client_manager": client_manager},
    }
    app = create_app(settings, extension_config)
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=0)  # type: ignore[method-assign]
    return app
