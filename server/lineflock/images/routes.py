from flask import Response, request
from werkzeug.exceptions import RequestEntityTooLarge

from lineflock.accounts.authentication import get_current_user
from lineflock.database import commit_transaction
from lineflock.drawings.schemas import DrawingReference
from lineflock.images import services
from lineflock.images.schemas import ImageReference, ImageUploadForm, UploadedImage
from lineflock.media import BINARY_CONTENT, send_media_file
from lineflock.routing import create_blueprint

MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = create_blueprint("images")


@blueprint.before_request
def set_body_limit() -> None:
    request.max_content_length = services.MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.errorhandler(RequestEntityTooLarge)
def describe_body_limit(_error: RequestEntityTooLarge) -> tuple[dict[str, object], int]:
    error = services.create_file_size_error()
    return error.to_response().model_dump(), error.status


@blueprint.post("/drawings/<drawingId>/images", responses={201: UploadedImage})
def upload_image(path: DrawingReference, form: ImageUploadForm) -> tuple[UploadedImage, int]:
    """Store an image upright, without metadata, and with a long edge of at most 4096 pixels."""
    user = get_current_user()
    services.check_upload_allowed(user, path.drawing_id)
    # Return the database connection to the pool while the image is decoded.
    commit_transaction()
    image = services.read_upload(user, form.file.stream)
    uploaded_image = services.store_image(user, path.drawing_id, image)
    commit_transaction()
    return uploaded_image, 201


@blueprint.get(
    "/drawings/<drawingId>/images/<fileName>",
    responses={200: {"content": {"image/jpeg": BINARY_CONTENT, "image/png": BINARY_CONTENT}}},
)
def get_image(path: ImageReference) -> Response:
    file_path = services.get_image_path(get_current_user(), path.drawing_id, path.file_name)
    return send_media_file(file_path)
