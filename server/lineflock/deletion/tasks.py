import shutil
from contextlib import suppress
from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select

from lineflock.database import Base, commit_transaction, db, get_current_time
from lineflock.drawings.models import Drawing
from lineflock.media import get_drawing_directory

# An upload that committed just before the deletion may still be writing its file.
PURGE_DELAY = timedelta(minutes=1)


@shared_task
def purge_deleted_drawings() -> None:
    statement = (
        select(Drawing)
        .where(Drawing.deleted_at < get_current_time() - PURGE_DELAY, Drawing.purged_at.is_(None))
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while drawing := db.session.scalar(statement):
        purge_drawing(drawing)
        commit_transaction()


def purge_drawing(drawing: Drawing) -> None:
    """Delete all content of `drawing`. Its emptied row stays, so that its id is never reused."""
    with suppress(FileNotFoundError):
        shutil.rmtree(get_drawing_directory(drawing.id))
    for table in Base.metadata.sorted_tables:
        for foreign_key in table.foreign_keys:
            if foreign_key.target_fullname == "drawings.id":
                db.session.execute(delete(table).where(foreign_key.parent == drawing.id))
    drawing.owner_id = None
    drawing.title = ""
    drawing.initial_layers = []
    drawing.default_palette_id = None
    drawing.default_palette = None
    drawing.purged_at = get_current_time()
