import secrets

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from lineflock.accounts.authentication import lock_user
from lineflock.accounts.models import User
from lineflock.database import db, get_current_time
from lineflock.errors import ApiError
from lineflock.realtime.revalidation import revalidate_sockets

# Each has a contrast of at least 4.5:1 with white, the colour of the canvas and of cursor labels.
CURSOR_COLORS = (
    "#C62828",
    "#B4500A",
    "#8A6A00",
    "#4F7A14",
    "#1B7F4B",
    "#00796B",
    "#00739E",
    "#2A5BD7",
    "#5145CD",
    "#7B35C2",
    "#A825A0",
    "#C2185B",
)


def get_or_create_user(email: str) -> User:
    user = db.session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email, cursor_color=secrets.choice(CURSOR_COLORS))
        db.session.add(user)
        db.session.flush()
    return user


def set_username(user: User, username: str) -> None:
    """Set the username. Choosing the first one accepts the community rules."""
    lock_user(user)
    user.username = username
    user.rules_accepted_at = user.rules_accepted_at or get_current_time()
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ApiError(409, "username_taken", f"username {username} is taken.") from error
    revalidate_sockets(user.id)


def check_has_username(user: User) -> None:
    if user.username is None:
        raise ApiError(403, "username_required", "Set a username with PUT /me/username first.")
