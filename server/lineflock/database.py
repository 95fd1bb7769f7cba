"""The SQLAlchemy extension, and side effects that wait for the commit."""

from collections.abc import Callable
from datetime import UTC, datetime
from enum import StrEnum
from functools import partial
from typing import Any, ClassVar, ParamSpec

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    DateTime,
    Enum,
    MetaData,
    ScalarSelect,
    Select,
    Text,
    event,
    func,
    select,
    text,
)
from sqlalchemy.orm import DeclarativeBase, Session

P = ParamSpec("P")

AFTER_COMMIT_KEY = "after_commit_callbacks"

ENGINE_OPTIONS = {
    "pool_size": 10,
    "max_overflow": 5,
    "pool_timeout": 10,
    # The connection that was used last has its statements prepared and its caches warm.
    "pool_use_lifo": True,
    # Exception messages reach the log, and parameters hold email addresses and join codes.
    "hide_parameters": True,
    "connect_args": {
        "connect_timeout": 5,
        "keepalives_idle": 10,
        "keepalives_interval": 2,
        "tcp_user_timeout": 15_000,
        # PostgreSQL releases the row locks of a host that vanished, and no wait for a lock holds a
        # pooled connection indefinitely.
        "options": "-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=2 -c lock_timeout=20s",
    },
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def get_current_time() -> datetime:
    return datetime.now(UTC)


def aggregate_as_json(statement: Select[*tuple[Any, ...]]) -> ScalarSelect[Any]:
    """Return a column that holds the rows of `statement` as a JSON array of objects."""
    rows = func.json_agg(statement.subquery().table_valued())
    return select(func.coalesce(rows, text("'[]'"))).scalar_subquery()


def enable_autocommit() -> None:
    """Save a context that only reads two round trips. Call this before its first query."""
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def call_after_commit(callback: Callable[P, object], *args: P.args, **kwargs: P.kwargs) -> None:
    """Defer `callback` until `commit_transaction` succeeds. A rollback discards it."""
    db.session.info.setdefault(AFTER_COMMIT_KEY, []).append(partial(callback, *args, **kwargs))


def commit_transaction() -> None:
    """Commit, then run the callbacks of `call_after_commit` in order."""
    db.session.commit()
    for callback in db.session.info.pop(AFTER_COMMIT_KEY, []):
        callback()


@event.listens_for(Session, "after_rollback")
def discard_after_commit_callbacks(session: Session) -> None:
    session.info.pop(AFTER_COMMIT_KEY, None)
