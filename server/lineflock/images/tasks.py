from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from lineflock.database import commit_transaction, db, get_current_time
from lineflock.images.models import Upload
from lineflock.media import get_drawing_directory

# The operation that names an upload can wait in the queue of a device that went offline.
UNREFERENCED_UPLOAD_LIFETIME = timedelta(days=7)


@shared_task
def delete_unreferenced_uploads() -> None:
    cutoff_time = get_current_time() - UNREFERENCED_UPLOAD_LIFETIME
    rows = db.session.execute(
        delete(Upload)
        .where(~Upload.is_referenced, Upload.created_at < cutoff_time)
        .returning(Upload.drawing_id, Upload.file_name)
    ).all()
    commit_transaction()
    for drawing_id, file_name in rows:
        (get_drawing_directory(drawing_id) / file_name).unlink(missing_ok=True)
