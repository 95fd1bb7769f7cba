"""Commits the batches that arrive during one transaction together in the next.

A batch for an idle drawing commits at once. Under load, one row lock, one flush to disk and one
broadcast serve many senders.
"""

import threading
from concurrent.futures import Future
from dataclasses import dataclass, field
from uuid import UUID
from weakref import WeakValueDictionary

from lineflock.accounts.authentication import get_active_user, load_sessions
from lineflock.database import commit_transaction
from lineflock.drawings.access import check_role, load_drawing, load_participants
from lineflock.drawings.models import Role
from lineflock.errors import ApiError, convert_exception
from lineflock.operations.batches import Batch, InvalidOperation, Result, apply_batch
from lineflock.operations.log_writer import LogWriter
from lineflock.realtime.connections import Connection

Outcome = list[Result] | ApiError


@dataclass
class Submission:
    connection: Connection
    batch: Batch
    outcome: Future[Outcome] = field(default_factory=Future)


@dataclass
class CommitQueue:
    lock: threading.Lock = field(default_factory=threading.Lock)
    submissions: list[Submission] = field(default_factory=list)


# A drawing's queue exists while a call to `commit_batch` refers to it.
commit_queues: WeakValueDictionary[UUID, CommitQueue] = WeakValueDictionary()


def write_group(drawing_id: UUID, group: list[Submission]) -> list[Outcome]:
    """Authorize and append each submission under the drawing's row lock."""
    drawing = load_drawing(drawing_id, lock=True)
    sessions = load_sessions([submission.connection.session_id for submission in group])
    participants = load_participants(
        drawing_id, [submission.connection.user_id for submission in group]
    )
    valid_operations = [
        operation
        for submission in group
        for operation in submission.batch
        if not isinstance(operation, InvalidOperation)
    ]
    writer = LogWriter(drawing, valid_operations)
    outcomes: list[Outcome] = []
    for submission in group:
        try:
            user = get_active_user(sessions.get(submission.connection.session_id))
            check_role(participants.get(user.id), Role.EDITOR)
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


def commit_batch(connection: Connection, batch: Batch) -> list[Result]:
    """Return the results of `batch` once it is committed, by this call or a concurrent one."""
    drawing_id = batch[0].drawing_id
    submission = Submission(connection, batch)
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
