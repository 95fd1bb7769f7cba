"""The production entry point of gunicorn, Celery and the `flask` command."""

import logging.config

from lineflock.log_format import LOGGING_CONFIG
from lineflock.production import create_production_app
from lineflock.production_settings import ProductionSettings
from lineflock.settings import read_environment

logging.config.dictConfig(LOGGING_CONFIG)

app = create_production_app(read_environment(ProductionSettings))
celery = app.extensions["celery"]
