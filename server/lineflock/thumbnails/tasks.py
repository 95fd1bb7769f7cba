import logging
import time
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import func, or_, select

from lineflock.database import commit_transaction, db, get_current_time
from lineflock.drawings.models import Drawing
from lineflock.thumbnails.services import refresh_thumbnail

logger = logging.getLogger(__name__)

REFRESH_INTERVAL = timedelta(seconds=20)
MAX_DRAWINGS_PER_RUN = 1000
# A drawing that is still being edited is rendered again only after one operation for this many
# paths, which bounds the rendering cost of an operation.
PATHS_PER_OPERATION = 100
IDLE_TIME = timedelta(minutes=2)
ADVISORY_LOCK_KEY = 1


@shared_task
def refresh_stale_thumbnails() -> None:
    """Render thumbnails, starting with the longest idle drawing, until the next run is due."""
    deadline = time.monotonic() + REFRESH_INTERVAL.total_seconds()
    for drawing_id in find_stale_drawing_ids():
        # Runs that overlap a slow rendering would fill the worker and delay sign-in mail.
        if not db.session.scalar(select(func.pg_try_advisory_xact_lock(ADVISORY_LOCK_KEY))):
            return
        try:
            refresh_thumbnail(drawing_id)
            commit_transaction()
        except Exception:
            db.session.rollback()
            logger.exception("Cannot render the thumbnail of drawing %s", drawing_id)
        if time.monotonic() > deadline:
            return


def find_stale_drawing_ids() -> Sequence[UUID]:
    new_operation_count = Drawing.sequence_number - Drawing.thumbnail_sequence_number
    return db.session.scalars(
        select(Drawing.id)
        .where(
            Drawing.thumbnail_sequence_number < Drawing.sequence_number,
            Drawing.deleted_at.is_(None),
            or_(
                new_operation_count * PATHS_PER_OPERATION >= Drawing.path_count,
                Drawing.updated_at < get_current_time() - IDLE_TIME,
            ),
        )
        .order_by(Drawing.updated_at)
        .limit(MAX_DRAWINGS_PER_RUN)
    ).all()
