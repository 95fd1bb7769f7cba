import secrets
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import exists, select, tuple_
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import selectinload

from lineflock.accounts.authentication import lock_user
from lineflock.accounts.models import User
from lineflock.accounts.services import check_has_username
from lineflock.billing.limits import check_drawing_limit
from lineflock.community.search import update_search_entry
from lineflock.database import call_after_commit, db, get_current_time
from lineflock.drawings.access import check_access
from lineflock.drawings.models import (
    LAYER_COUNT,
    Drawing,
    Layer,
    Participant,
    ParticipantStatus,
    Role,
    Visibility,
)
from lineflock.drawings.schemas import (
    CreateDrawingRequest,
    DrawingPage,
    DrawingReference,
    LayerSchema,
    NewLayer,
    UpdateDrawingRequest,
    serialize_drawing,
)
from lineflock.errors import ApiError
from lineflock.pagination import decode_cursor, split_page
from lineflock.realtime.revalidation import revalidate_sockets
from lineflock.realtime.rooms import broadcast_event
from lineflock.schemas import Timestamp

# Omits the look-alike characters 0, O, 1, I and L.
JOIN_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
JOIN_CODE_LENGTH = 6

PAGE_SIZE = 100
CURSOR_ADAPTER = TypeAdapter(tuple[Timestamp, UUID])


def generate_join_code() -> str:
    """Return a random code that no drawing has."""
    while True:
        code = "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))
        if not db.session.scalar(select(exists().where(Drawing.join_code == code))):
            return code


def create_layers(new_layers: list[NewLayer] | None) -> list[Layer]:
    if new_layers is None:
        new_layers = [
            NewLayer(id=uuid4(), name=f"Layer {index + 1}", visible=True, locked=False)
            for index in range(LAYER_COUNT)
        ]
    return [Layer(index=index, **dict(layer)) for index, layer in enumerate(new_layers)]


def create_drawing(user: User, request: CreateDrawingRequest) -> Drawing:
    """Create a drawing, or return the one that an earlier attempt of `request` created."""
    check_has_username(user)
    lock_user(user)
    id_taken_error = ApiError(409, "drawing_id_taken", f"id {request.id} is already in use.")
    if existing_drawing := db.session.get(Drawing, request.id):
        if existing_drawing.owner_id != user.id or existing_drawing.deleted_at is not None:
            raise id_taken_error
        return existing_drawing

    check_drawing_limit(user)
    layers = create_layers(request.layers)
    drawing = Drawing(
        id=request.id,
        owner_id=user.id,
        title=request.title,
        join_code=generate_join_code(),
        layers=layers,
        initial_layers=[
            LayerSchema.model_validate(layer).model_dump(mode="json") for layer in layers
        ],
    )
    db.session.add(Participant(drawing=drawing, user=user, role=Role.OWNER))
    try:
        db.session.flush()
    except IntegrityError as error:
        raise id_taken_error from error
    return drawing


def list_drawings(user: User, cursor: str | None) -> DrawingPage:
    """Page by creation time, which no edit changes, so that no drawing falls between pages."""
    statement = (
        select(Drawing, Participant.role)
        .join(Participant)
        .where(
            Participant.user_id == user.id,
            Participant.status == ParticipantStatus.ACTIVE,
            Drawing.deleted_at.is_(None),
        )
        .options(selectinload(Drawing.layers))
        .order_by(Drawing.created_at.desc(), Drawing.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor is not None:
        last_key = decode_cursor(cursor, CURSOR_ADAPTER)
        statement = statement.where(tuple_(Drawing.created_at, Drawing.id) < last_key)
    rows, next_cursor = split_page(
        db.session.execute(statement).all(),
        PAGE_SIZE,
        lambda row: (row.Drawing.created_at, row.Drawing.id),
    )
    items = [serialize_drawing(drawing, role) for drawing, role in rows]
    return DrawingPage(items=items, next_cursor=next_cursor)


def announce_drawing_update(drawing: Drawing) -> None:
    """After the commit, tell the room to fetch the drawing and its participants again."""
    payload = DrawingReference(drawing_id=drawing.id)
    call_after_commit(broadcast_event, drawing.id, "drawing:updated", payload)


def update_drawing(user: User, drawing_id: UUID, request: UpdateDrawingRequest) -> Drawing:
    drawing = check_access(user, drawing_id, Role.OWNER, lock=True).drawing
    if drawing.visibility is Visibility.COMMUNITY and request.visibility is Visibility.PRIVATE:
        drawing.join_code = generate_join_code()
    drawing.visibility = request.visibility or drawing.visibility
    drawing.title = request.title or drawing.title
    drawing.newcomer_role = request.newcomer_role or drawing.newcomer_role
    if request.model_fields_set & {"default_palette_id", "default_palette"}:
        palette = request.default_palette
        drawing.default_palette_id = request.default_palette_id
        drawing.default_palette = palette.model_dump() if palette else None
    drawing.updated_at = get_current_time()
    update_search_entry(drawing)
    announce_drawing_update(drawing)
    return drawing


def regenerate_join_code(user: User, drawing_id: UUID) -> Drawing:
    drawing = check_access(user, drawing_id, Role.OWNER, lock=True).drawing
    drawing.join_code = generate_join_code()
    announce_drawing_update(drawing)
    return drawing


def mark_drawing_deleted(drawing: Drawing) -> None:
    """Soft-delete a locked `drawing`, and kick its sockets after the commit."""
    drawing.deleted_at = get_current_time()
    drawing.join_code = None
    revalidate_sockets(drawing.id)
