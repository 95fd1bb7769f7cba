"""What the free plan allows."""

from uuid import UUID

from sqlalchemy import func, select

from lineflock.accounts.models import User
from lineflock.database import db
from lineflock.drawings.models import Drawing
from lineflock.errors import ApiError

FREE_DRAWING_COUNT = 3
FREE_IMAGE_COUNT = 3


def check_pro(user: User) -> None:
    if not user.is_pro:
        raise ApiError(402, "pro_required", "The action requires a Pro subscription.")


def check_drawing_limit(user: User) -> None:
    """Raise 402 unless `user`, whose row must be locked, may own another online drawing."""
    if user.is_pro:
        return
    statement = select(func.count()).where(
        Drawing.owner_id == user.id, Drawing.deleted_at.is_(None)
    )
    if db.session.scalars(statement).one() >= FREE_DRAWING_COUNT:
        message = f"The free plan allows {FREE_DRAWING_COUNT} online drawings."
        raise ApiError(402, "drawing_limit_exceeded", message)


def check_image_limit(image_count: int, uploader_id: UUID | None) -> None:
    """Raise 402 unless the uploader's plan allows one more than `image_count` live images."""
    if image_count < FREE_IMAGE_COUNT:
        return
    uploader = db.session.get(User, uploader_id) if uploader_id else None
    if uploader is None or not uploader.is_pro:
        message = f"The free plan allows {FREE_IMAGE_COUNT} images in an online drawing."
        raise ApiError(402, "image_limit_exceeded", message)
