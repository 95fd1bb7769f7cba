"""Session tokens, and the user behind a request or a socket."""

from collections.abc import Collection
from datetime import timedelta
from typing import Protocol, TypeVar
from uuid import UUID

import jwt
from flask import g, request
from sqlalchemy import ARRAY, Uuid, and_, any_, bindparam, cast, func, select
from structlog.contextvars import bind_contextvars

from lineflock.accounts.models import User, UserSession
from lineflock.database import db, get_current_time
from lineflock.errors import ApiError
from lineflock.settings import get_settings

TOKEN_ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=90)

# The subquery hides the array's length, for which PostgreSQL would plan every execution anew.
SESSION_IDS = select(bindparam("session_ids", type_=ARRAY(Uuid))).scalar_subquery()
# Whether a session is in the parameter `session_ids` and has not expired.
IS_LISTED_SESSION = and_(
    UserSession.id == any_(cast(SESSION_IDS, ARRAY(Uuid))), UserSession.expires_at > func.now()
)
SELECT_SESSIONS = (
    select(UserSession).where(IS_LISTED_SESSION).execution_options(populate_existing=True)
)


class Account(Protocol):
    @property
    def is_suspended(self) -> bool: ...


AnyAccount = TypeVar("AnyAccount", bound=Account)


def create_unauthorized_error() -> ApiError:
    return ApiError(401, "unauthorized", "The token is missing, invalid, expired or revoked.")


def get_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)


def issue_token(user: User) -> str:
    """Start a session for `user` and return its token."""
    session = UserSession(user=user, expires_at=get_current_time() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    claims = {"sub": str(user.id), "jti": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, get_signing_key(), TOKEN_ALGORITHM)


def load_sessions(session_ids: Collection[UUID]) -> dict[UUID, UserSession]:
    """Return those of `session_ids` that are neither revoked nor expired, with their users."""
    sessions = db.session.scalars(SELECT_SESSIONS, {"session_ids": list(session_ids)})
    return {session.id: session for session in sessions}


def authenticate_token(token: str) -> UserSession:
    try:
        claims = jwt.decode(
            token,
            get_signing_key(),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["exp", "jti"]},
        )
        session_id = UUID(claims["jti"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise create_unauthorized_error() from error
    session = load_sessions([session_id]).get(session_id)
    if session is None:
        raise create_unauthorized_error()
    return session


def check_user_active(user: AnyAccount | None) -> AnyAccount:
    """Return `user`. Raise 401 for none, and 403 for a suspended one."""
    if user is None:
        raise create_unauthorized_error()
    if user.is_suspended:
        raise ApiError(403, "account_suspended", "The account is suspended.")
    return user


def get_active_user(session: UserSession | None) -> User:
    return check_user_active(session.user if session else None)


def authenticate_request() -> None:
    # Flask answers OPTIONS itself, without calling the route.
    if request.method == "OPTIONS":
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise create_unauthorized_error()
    g.user_session = authenticate_token(authorization.token)
    bind_contextvars(user_id=str(g.user_session.user_id))
    # Return the database connection to the pool: the request body may be slow to arrive.
    db.session.commit()


def get_current_session() -> UserSession:
    """Return the request's session, even when its user is suspended."""
    session: UserSession = g.user_session
    return session


def get_current_user() -> User:
    return get_active_user(get_current_session())


def lock_user(user: User) -> None:
    """Reload `user` and lock its row until the transaction ends. Lock users before drawings."""
    locked_user = db.session.get(
        User, user.id, with_for_update={"key_share": True}, populate_existing=True
    )
    if locked_user is None:
        raise create_unauthorized_error()
