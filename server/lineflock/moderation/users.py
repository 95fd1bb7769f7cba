"""The users that reports, blocks and operator commands act on."""

from uuid import UUID

import click
from sqlalchemy import func, or_, select

from lineflock.accounts.models import User
from lineflock.database import db
from lineflock.errors import ApiError


def load_named_user(user_id: UUID) -> User:
    """Return a user who has a username, and keep the row from deletion until the commit."""
    user = db.session.get(User, user_id, with_for_update={"read": True, "key_share": True})
    if user is None or user.username is None:
        raise ApiError(404, "user_not_found", "The user does not exist.")
    return user


def load_account_argument(account: str) -> User:
    """Return the user whose username or email address is the command argument `account`."""
    key = account.strip().lower()
    user = db.session.scalar(
        select(User).where(or_(User.email == key, func.lower(User.username) == key))
    )
    if user is None:
        raise click.ClickException(f"No account has the username or email address {account!r}.")
    return user
