"""The production entry point of gunicorn, Celery and the `flask` command."""

import logging.config

from celery.signals import setup_logging

from lineflock.log_format import LOGGING_CONFIG
from lineflock.production import create_production_app
from lineflock.production_settings import ProductionSettings
from lineflock.settings import read_environment


@setup_logging.connect
def configure_logging(**_celery_options: object) -> None:
    """With a receiver of this signal, Celery adds no configuration of its own."""
    logging.config.dictConfig(LOGGING_CONFIG)


configure_logging()
app = create_production_app(read_environment(ProductionSettings))
celery = app.extensions["celery"]
