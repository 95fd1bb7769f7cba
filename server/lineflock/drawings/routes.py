from flask import Response

from lineflock.accounts.authentication import get_current_user
from lineflock.database import commit_transaction
from lineflock.drawings import services
from lineflock.drawings.access import check_access
from lineflock.drawings.models import Role
from lineflock.drawings.schemas import (
    CreateDrawingRequest,
    DrawingPage,
    DrawingReference,
    DrawingSchema,
    UpdateDrawingRequest,
    serialize_drawing,
)
from lineflock.pagination import PageQuery
from lineflock.routing import create_blueprint, create_empty_response

blueprint = create_blueprint("drawings")


@blueprint.get("/drawings", responses={200: DrawingPage})
def list_drawings(query: PageQuery) -> DrawingPage:
    """List the drawings that the caller owns or has joined, newest first."""
    return services.list_drawings(get_current_user(), query.cursor)


@blueprint.post("/drawings", responses={201: DrawingSchema})
def create_drawing(body: CreateDrawingRequest) -> tuple[DrawingSchema, int]:
    """Create a drawing. Repeating `id` is a safe retry for the owner."""
    drawing = services.create_drawing(get_current_user(), body)
    commit_transaction()
    return serialize_drawing(drawing, Role.OWNER), 201


@blueprint.get("/drawings/<drawingId>", responses={200: DrawingSchema})
def get_drawing(path: DrawingReference) -> DrawingSchema:
    drawing, role = check_access(get_current_user(), path.drawing_id)
    return serialize_drawing(drawing, role)


@blueprint.patch("/drawings/<drawingId>", responses={200: DrawingSchema})
def update_drawing(path: DrawingReference, body: UpdateDrawingRequest) -> DrawingSchema:
    """Change a drawing's settings. Making it private regenerates its join code."""
    drawing = services.update_drawing(get_current_user(), path.drawing_id, body)
    commit_transaction()
    return serialize_drawing(drawing, Role.OWNER)


@blueprint.delete("/drawings/<drawingId>", responses={204: None})
def delete_drawing(path: DrawingReference) -> Response:
    access = check_access(get_current_user(), path.drawing_id, Role.OWNER, lock=True)
    services.mark_drawing_deleted(access.drawing)
    commit_transaction()
    return create_empty_response()


@blueprint.post("/drawings/<drawingId>/join-code", responses={200: DrawingSchema})
def regenerate_join_code(path: DrawingReference) -> DrawingSchema:
    drawing = services.regenerate_join_code(get_current_user(), path.drawing_id)
    commit_transaction()
    return serialize_drawing(drawing, Role.OWNER)
