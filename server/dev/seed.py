"""Accounts and community drawings for a new development database."""

from collections.abc import Callable, Sequence
from datetime import timedelta
from itertools import count, cycle
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy import select

from dev.artwork.balloons import draw_balloons
from dev.artwork.canal import draw_canal
from dev.artwork.koi_pond import draw_koi_pond
from dev.artwork.sketch import Sketch
from dev.artwork.starlings import draw_starlings
from dev.artwork.wildflowers import draw_wildflowers
from lineflock.accounts.models import User
from lineflock.accounts.services import get_or_create_user, set_username
from lineflock.chat.models import ChatMessage
from lineflock.database import commit_transaction, db, get_current_time
from lineflock.drawings.models import Drawing, Visibility
from lineflock.drawings.schemas import CreateDrawingRequest, UpdateDrawingRequest
from lineflock.drawings.services import create_drawing, update_drawing
from lineflock.operations.locked_log import lock_log
from lineflock.operations.log_writer import Author, LogWriter
from lineflock.operations.prepared import PreparedOperation, prepare_operation
from lineflock.participants.schemas import JoinRequest
from lineflock.participants.services import join_drawing
from lineflock.thumbnails.services import refresh_thumbnail

# Each signs in as <username>@example.com.
USERNAMES = ("mira", "theo", "yuki", "amara")
PRO_USERNAME = "mira"


class SeedDrawing(NamedTuple):
    draw_sketch: Callable[[], Sketch]
    # The owner is first. The authors send the messages in turn.
    usernames: Sequence[str]
    messages: Sequence[str]


SEED_DRAWINGS = (
    SeedDrawing(
        draw_wildflowers,
        ("amara", "mira", "theo", "yuki"),
        ("One rule: add a flower before you go.", "Do butterflies count?", "They do now 🦋"),
    ),
    SeedDrawing(
        draw_balloons,
        ("theo", "amara"),
        ("The sky is ready. Bring your own balloon!", "Mine is the big orange one."),
    ),
    SeedDrawing(
        draw_canal,
        ("mira", "amara", "theo"),
        ("Two houses each?", "Deal, I'll start on the windows.", "I parked a boat out front."),
    ),
    SeedDrawing(
        draw_koi_pond,
        ("yuki", "mira", "amara"),
        ("My koi looks lonely.", "Not any more!", "Lily pads are on their own layer."),
    ),
    SeedDrawing(
        draw_starlings,
        ("mira", "theo", "yuki"),
        ("How many birds make a flock?", "More than this.", "Zoom in, there is room for yours."),
    ),
)


def seed_database() -> None:
    """Add the seed data, unless the database already has an account."""
    if db.session.scalar(select(User.id).limit(1)):
        return
    users = {username: get_or_create_user(f"{username}@example.com") for username in USERNAMES}
    for username, user in users.items():
        set_username(user, username)
    users[PRO_USERNAME].pro_expires_at = get_current_time() + timedelta(days=365)
    for draw_sketch, usernames, messages in SEED_DRAWINGS:
        authors = [users[username] for username in usernames]
        drawing = publish_sketch(draw_sketch(), authors)
        for text, author in zip(messages, cycle(authors)):
            db.session.add(ChatMessage(drawing_id=drawing.id, id=uuid4(), user=author, text=text))
    commit_transaction()


def publish_sketch(sketch: Sketch, authors: Sequence[User]) -> Drawing:
    owner, *editors = authors
    layers = [
        {"id": uuid4(), "name": name, "visible": True, "locked": False}
        for name in sketch.layer_names
    ]
    request = CreateDrawingRequest(id=uuid4(), title=sketch.title, layers=layers)
    drawing = create_drawing(owner, request)
    update_drawing(owner, drawing.id, UpdateDrawingRequest(visibility=Visibility.COMMUNITY))
    for editor in editors:
        join_drawing(editor, JoinRequest(drawing_id=drawing.id))

    z_values = count(1)
    for gesture in sketch.gestures:
        layer_id = str(drawing.layers[gesture.layer_index].id)
        payloads = [path | {"layerId": layer_id, "z": next(z_values)} for path in gesture.paths]
        append_operations(drawing, authors[gesture.author_index], build_adds(drawing, payloads))
    refresh_thumbnail(drawing.id)
    return drawing


def append_operations(
    drawing: Drawing, user: User, operations: Sequence[PreparedOperation]
) -> None:
    writer = LogWriter(lock_log(drawing.id, operations))
    for operation in operations:
        writer.append_operation(Author(str(user.id), user.username), operation)
    writer.write_rows()
    db.session.refresh(drawing, ["sequence_number"])


def build_adds(drawing: Drawing, payloads: Sequence[object]) -> list[PreparedOperation]:
    header = {
        "drawingId": str(drawing.id),
        "changeSetId": str(uuid4()),
        "type": "add",
        "clientTime": get_current_time(),
    }
    return [
        prepare_operation(header | {"id": str(uuid4()), "pathId": str(uuid4()), "payload": item})
        for item in payloads
    ]
