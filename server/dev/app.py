"""The application with stand-ins for SMTP, Redis and the store."""

import re
from pathlib import Path
from wsgiref.types import WSGIEnvironment

from flask_cors import CORS

import lineflock.app
from dev.environment import DevEnvironment
from dev.outbox import init_outbox
from dev.receipts import verify_fake_receipt
from lineflock.realtime.server import is_api_origin
from lineflock.routing import ApiApplication
from lineflock.settings import Settings

# Too repetitive for the production entry to accept.
SECRET_KEY = "dev-" * 8
PREVIEW_ORIGIN = re.compile(r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$")


def is_allowed_origin(origin: str | None, environ: WSGIEnvironment) -> bool:
    return is_api_origin(origin, environ) or PREVIEW_ORIGIN.match(origin or "") is not None


def create_app(
    database_url: str | None = None, media_directory: Path | None = None
) -> ApiApplication:
    settings = Settings(
        database_url=database_url or DevEnvironment().database_url,
        secret_key=SECRET_KEY,
        media_directory=media_directory or DevEnvironment().media_directory,
        # End-to-end tests sign in all their accounts from one address.
        sign_in_codes_per_address_per_hour=100_000,
    )
    extension_config = {
        "MAIL_DEFAULT_SENDER": "Lineflock <no-reply@example.com>",
        "MAIL_SUPPRESS_SEND": True,
        "RATELIMIT_STORAGE_URI": "memory://",
        "CELERY": {"broker_url": "memory://localhost", "task_always_eager": True},
        "SOCKETIO": {"cors_allowed_origins": is_allowed_origin},
    }
    app = lineflock.app.create_app(settings, extension_config, verify_fake_receipt)
    CORS(app, origins=[PREVIEW_ORIGIN], max_age=3600)
    init_outbox(app)
    return app
