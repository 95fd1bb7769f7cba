"""Celery, with each task running in an application context."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask


def init_celery(app: Flask, periodic_tasks: Mapping[str, timedelta]) -> None:
    """Create the Celery application. `periodic_tasks` maps task names to their intervals."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        task_ignore_result=True,
        task_acks_late=True,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        # A sign-in mail must not wait behind a long task that a worker process has reserved.
        worker_prefetch_multiplier=1,
        beat_schedule={
            # Runs that a stopped worker missed expire instead of accumulating.
            name: {
                "task": name,
                "schedule": interval,
                "options": {"expires": interval.total_seconds()},
            }
            for name, interval in periodic_tasks.items()
        },
        **app.config["CELERY"],
    )
    celery.set_default()
    app.extensions["celery"] = celery
