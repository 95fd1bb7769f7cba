"""Commits the batches that arrive during one transaction together in the next.

A batch for an idle drawing commits at once. Under load, one row lock, one flush to disk and one
broadcast serve many senders.
"""

import threading
from concurrent.futures import Future
from dataclasses import dataclass, field
from uuid import UUID
from weakref import WeakValueDictionary

from sqlalchemy import bindparam

from lineflock.accounts.authentication import SELECT_SESSIONS, get_active_user
from lineflock.accounts.models import UserSession
from lineflock.database import commit_transaction, db
from lineflock.drawings.access import check_role, load_drawing
from lineflock.drawings.models import Participant, Role
from lineflock.errors import ApiError, convert_exception
from lineflock.operations.batches import Batch, InvalidOperation, Result, apply_batch
from lineflock.operations.log_writer import LogWriter

Outcome = list[Result] | ApiError

SELECT_SENDERS = SELECT_SESSIONS.add_columns(Participant).outerjoin(
    Participant,
    (Participant.drawing_id == bindparam("drawing_id"))
    & (Participant.user_id == UserSession.user_id),
)


@dataclass
class Submission:
    session_id: UUID
    batch: Batch
    outcome: Future[Outcome] = field(default_factory=Future)


@dataclass
class CommitQueue:
    lock: threading.Lock = field(default_factory=threading.Lock)
    submissions: list[Submission] = field(default_factory=list)


# A drawing's queue exists while a call to `commit_batch` refers to it.
commit_queues: WeakValueDictionary[UUID, CommitQueue] = WeakValueDictionary()


def load_senders(
    drawing_id: UUID, session_ids: list[UUID]
) -> dict[UUID, tuple[UserSession, Participant | None]]:
    rows = db.session.execute(
        SELECT_SENDERS, {"drawing_id": drawing_id, "session_ids": session_ids}
    )
    return {session.id: (session, participant) for session, participant in rows}


def write_group(drawing_id: UUID, group: list[Submission]) -> list[Outcome]:
    """Authorize and append each submission under the drawing's row lock."""
    drawing = load_drawing(drawing_id, lock=True)
    senders = load_senders(drawing_id, [submission.session_id for submission in group])
    valid_operations = [
        operation
        for submission in group
        for operation in submission.batch
        if not isinstance(operation, InvalidOperation)
    ]
    writer = LogWriter(drawing, valid_operations)
    outcomes: list[Outcome] = []
    for submission in group:
        session, participant = senders.get(submission.session_id, (None, None))
        try:
            user = get_active_user(session)
            check_role(participant, Role.EDITOR)
            outcomes.append(apply_batch(writer, user, submission.batch))
        except ApiError as error:
            outcomes.append(error)
    writer.flush()
    return outcomes


def commit_group(drawing_id: UUID, group: list[Submission]) -> None:
    try:
        outcomes = write_group(drawing_id, group)
        commit_transaction()
    except Exception as error:
        outcomes = [convert_exception(error)] * len(group)
    for submission, outcome in zip(group, outcomes, strict=True):
        submission.outcome.set_result(outcome)


def commit_batch(session_id: UUID, batch: Batch) -> list[Result]:
    """Return the results of `batch` once it is committed, by this call or a concurrent one."""
    drawing_id = batch[0].drawing_id
    submission = Submission(session_id, batch)
    queue = commit_queues.setdefault(drawing_id, CommitQueue())
    queue.submissions.append(submission)
    with queue.lock:
        if not submission.outcome.done():
            group, queue.submissions = queue.submissions, []
            commit_group(drawing_id, group)
    outcome = submission.outcome.result()
    if isinstance(outcome, ApiError):
        raise outcome
    return outcome
