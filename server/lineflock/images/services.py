import os
from pathlib import Path
from threading import BoundedSemaphore
from typing import IO
from uuid import UUID, uuid4

from sqlalchemy import update

from lineflock.accounts.models import User
from lineflock.billing.limits import check_image_limit
from lineflock.database import call_after_commit, db
from lineflock.drawings.access import check_access
from lineflock.drawings.models import Role
from lineflock.errors import ApiError
from lineflock.images.models import Upload
from lineflock.images.normalization import NormalizedImage, normalize_image
from lineflock.images.schemas import UploadedImage
from lineflock.media import get_drawing_directory, write_media_file
from lineflock.rate_limits import RateLimit
from lineflock.threads import run_in_thread

MAX_FILE_BYTES = 20 * 1024 * 1024
UPLOAD_RATE_LIMIT = RateLimit("image uploads", "100 per 10 minutes")
# Bounds memory: an image at the pixel limit decodes to 480 MB.
DECODING_SEMAPHORE = BoundedSemaphore(2)


def create_file_size_error() -> ApiError:
    return ApiError(413, "image_too_large", "The file is larger than the limit of 20 MB.")


def get_url_prefix(drawing_id: UUID) -> str:
    return f"/drawings/{drawing_id}/images/"


def check_upload_allowed(user: User, drawing_id: UUID, *, lock: bool = False) -> None:
    drawing, _ = check_access(user, drawing_id, Role.EDITOR, lock=lock)
    check_image_limit(drawing.image_count, user.id)


def read_upload(user: User, stream: IO[bytes]) -> NormalizedImage:
    if stream.seek(0, os.SEEK_END) > MAX_FILE_BYTES:
        raise create_file_size_error()
    stream.seek(0)
    UPLOAD_RATE_LIMIT.consume_quota(user.id)
    with DECODING_SEMAPHORE:
        return run_in_thread(normalize_image, stream)


def store_image(user: User, drawing_id: UUID, image: NormalizedImage) -> UploadedImage:
    check_upload_allowed(user, drawing_id, lock=True)
    file_path = get_drawing_directory(drawing_id) / f"{uuid4()}.{image.extension}"
    db.session.add(Upload(drawing_id=drawing_id, file_name=file_path.name))
    # The row comes first, so that a crash leaves no file that the clean-up task cannot find.
    call_after_commit(lambda: run_in_thread(write_media_file, file_path, image.content))
    url = get_url_prefix(drawing_id) + file_path.name
    return UploadedImage(url=url, width=image.width, height=image.height)


def get_image_path(user: User, drawing_id: UUID, file_name: str) -> Path:
    check_access(user, drawing_id)
    file_path = get_drawing_directory(drawing_id) / file_name
    if not file_path.is_file():
        raise ApiError(404, "image_not_found", "The drawing has no image of this name.")
    return file_path


def mark_image_referenced(drawing_id: UUID, image_url: str) -> None:
    """Exempt an upload from clean-up, or raise 422 when the drawing has none at `image_url`."""
    statement = (
        update(Upload)
        .where(
            Upload.drawing_id == drawing_id,
            Upload.file_name == image_url.removeprefix(get_url_prefix(drawing_id)),
        )
        .values(is_referenced=True)
        .returning(Upload.file_name)
    )
    if not image_url.startswith(get_url_prefix(drawing_id)) or not db.session.scalar(statement):
        raise ApiError(422, "image_not_found", "imageUrl: must name an upload of this drawing")
