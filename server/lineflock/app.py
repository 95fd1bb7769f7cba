"""The application factory."""

from collections.abc import Mapping
from datetime import timedelta
from pathlib import Path

from flask_mail import Mail
from flask_migrate import Migrate

from lineflock import health
from lineflock.accounts import routes as account_routes
from lineflock.accounts.tasks import delete_expired_credentials
from lineflock.billing import commands as billing_commands
from lineflock.billing import routes as billing_routes
from lineflock.billing.verifier import ReceiptVerifier
from lineflock.chat import events as chat_events
from lineflock.chat import routes as chat_routes
from lineflock.community import routes as community_routes
from lineflock.compression import init_compression
from lineflock.database import ENGINE_OPTIONS, db
from lineflock.deletion.tasks import purge_deleted_drawings
from lineflock.drawings import events as drawing_events
from lineflock.drawings import routes as drawing_routes
from lineflock.images import routes as image_routes
from lineflock.images.tasks import delete_unreferenced_uploads
from lineflock.moderation import commands as moderation_commands
from lineflock.moderation import routes as moderation_routes
from lineflock.operations import events as operation_events
from lineflock.operations import routes as operation_routes
from lineflock.palettes import routes as palette_routes
from lineflock.participants import routes as participant_routes
from lineflock.presence import events as presence_events
from lineflock.rate_limits import init_rate_limits
from lineflock.realtime.server import init_realtime
from lineflock.request_log import init_request_log
from lineflock.routing import ApiApplication
from lineflock.settings import Settings
from lineflock.task_queue import init_celery
from lineflock.thumbnails import routes as thumbnail_routes
from lineflock.thumbnails.tasks import REFRESH_INTERVAL, refresh_stale_thumbnails
from lineflock.timeline import routes as timeline_routes

MIGRATIONS_DIRECTORY = Path(__file__).parents[1] / "migrations"

BLUEPRINTS = [
    health.blueprint,
    account_routes.public_blueprint,
    account_routes.blueprint,
    drawing_routes.blueprint,
    participant_routes.blueprint,
    operation_routes.blueprint,
    timeline_routes.blueprint,
    image_routes.blueprint,
    thumbnail_routes.blueprint,
    community_routes.blueprint,
    chat_routes.blueprint,
    palette_routes.blueprint,
    billing_routes.blueprint,
    moderation_routes.blueprint,
]

EVENT_BLUEPRINTS = [
    drawing_events.events,
    operation_events.events,
    presence_events.events,
    chat_events.events,
]

PERIODIC_TASKS = {
    delete_expired_credentials.name: timedelta(hours=1),
    delete_unreferenced_uploads.name: timedelta(hours=1),
    purge_deleted_drawings.name: timedelta(minutes=10),
    refresh_stale_thumbnails.name: REFRESH_INTERVAL,
}


def create_app(
    settings: Settings,
    extension_config: Mapping[str, object],
    receipt_verifier: ReceiptVerifier | None = None,
) -> ApiApplication:
    """Create the application.

    `extension_config` says where mail, tasks, broadcasts and rate limits go. It holds the keys of
    Flask-Mail and Flask-Limiter, `CELERY` (Celery settings) and `SOCKETIO` (server options).
    Without a `receipt_verifier`, the server refuses every purchase.
    """
    app = ApiApplication()
    app.extensions["settings"] = settings
    app.extensions["receipt_verifier"] = receipt_verifier
    app.config.update(
        extension_config,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS,
    )
    init_request_log(app)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Mail(app)
    init_compression(app)
    init_rate_limits(app)
    init_celery(app, PERIODIC_TASKS)
    init_realtime(app, EVENT_BLUEPRINTS)
    for blueprint in BLUEPRINTS:
        app.register_api(blueprint)
    app.cli.add_command(billing_commands.commands)
    app.cli.add_command(moderation_commands.commands)
    return app
