from flask import Response

from lineflock.accounts.authentication import get_current_user
from lineflock.community.services import load_visible_drawing
from lineflock.drawings.schemas import DrawingReference
from lineflock.errors import ApiError
from lineflock.media import BINARY_CONTENT, send_media_file
from lineflock.routing import create_blueprint
from lineflock.thumbnails.services import get_thumbnail_path

blueprint = create_blueprint("thumbnails")


@blueprint.get(
    "/drawings/<drawingId>/thumbnail", responses={200: {"content": {"image/png": BINARY_CONTENT}}}
)
def get_thumbnail(path: DrawingReference) -> Response:
    """Return the latest thumbnail. The `version` in a `thumbnailUrl` is only a cache key."""
    drawing = load_visible_drawing(get_current_user(), path.drawing_id)
    file_path = get_thumbnail_path(drawing.id)
    if not file_path.is_file():
        raise ApiError(404, "thumbnail_not_found", "The drawing has no thumbnail yet.")
    return send_media_file(file_path)
