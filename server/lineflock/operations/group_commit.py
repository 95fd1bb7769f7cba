"""Commits the batches that arrive during one transaction together in the next.

A batch for an idle drawing commits at once. Under load, one row lock, one flush to disk and one
broadcast serve many senders.
"""

import threading
from concurrent.futures import Future
from dataclasses import dataclass, field
from uuid import UUID
from weakref import WeakValueDictionary

from lineflock.database import commit_transaction
from lineflock.drawings.access import check_role
from lineflock.drawings.models import Role
from lineflock.drawings.session_access import get_active_session
from lineflock.errors import ApiError, convert_exception
from lineflock.operations.batches import Batch, InvalidOperation, Result, apply_batch
from lineflock.operations.locked_log import lock_log
from lineflock.operations.log_writer import Author, LogWriter, broadcast_operations
from lineflock.operations.rows import OperationRow
from lineflock.realtime.events import call_after_acknowledgement

Outcome = list[Result] | ApiError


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


def write_group(
    drawing_id: UUID, group: list[Submission]
) -> tuple[list[Outcome], list[OperationRow]]:
    """Authorize and append each submission under the drawing's row lock."""
    valid_operations = [
        operation
        for submission in group
        for operation in submission.batch
        if not isinstance(operation, InvalidOperation)
    ]
    log = lock_log(drawing_id, valid_operations, [submission.session_id for submission in group])
    writer = LogWriter(log)
    outcomes: list[Outcome] = []
    for submission in group:
        try:
            access = get_active_session(log.sessions, submission.session_id)
            check_role(access, Role.EDITOR)
            author = Author(access.user_id, access.username)
            outcomes.append(apply_batch(writer, author, submission.batch))
        except ApiError as error:
            outcomes.append(error)
    return outcomes, writer.write_rows()


def commit_group(drawing_id: UUID, group: list[Submission]) -> list[OperationRow]:
    """Set the outcome of each submission, and return the committed operations."""
    try:
        outcomes, rows = write_group(drawing_id, group)
        commit_transaction()
    except Exception as error:
        outcomes, rows = [convert_exception(error)] * len(group), []
    for submission, outcome in zip(group, outcomes, strict=True):
        submission.outcome.set_result(outcome)
    return rows


def commit_batch(session_id: UUID, batch: Batch) -> list[Result]:
    """Return the results of `batch` once it is committed, by this call or a concurrent one."""
    drawing_id = UUID(batch[0].drawing_id)
    submission = Submission(session_id, batch)
    queue = commit_queues.setdefault(drawing_id, CommitQueue())
    queue.submissions.append(submission)
    committed_rows = []
    with queue.lock:
        if not submission.outcome.done():
            group, queue.submissions = queue.submissions, []
            committed_rows = commit_group(drawing_id, group)
    if committed_rows and len(batch) > 1:
        # A further batch may follow, and should not wait for Redis or for the echo of this one.
        call_after_acknowledgement(lambda: broadcast_operations(drawing_id, committed_rows))
    elif committed_rows:
        broadcast_operations(drawing_id, committed_rows)
    outcome = submission.outcome.result()
    if isinstance(outcome, ApiError):
        raise outcome
    return outcome
