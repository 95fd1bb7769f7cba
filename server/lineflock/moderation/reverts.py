"""Removes a participant and appends the operations that undo their changes."""

from uuid import UUID, uuid4

from sqlalchemy import select

from lineflock.accounts.models import User
from lineflock.database import call_after_commit, db, get_current_time
from lineflock.drawings.access import check_access
from lineflock.drawings.models import Drawing, ParticipantStatus, Role
from lineflock.errors import ApiError
from lineflock.moderation.models import Revert
from lineflock.moderation.revert_edits import Edit, find_layer_edits, find_path_edits
from lineflock.moderation.schemas import RevertResult
from lineflock.operations.locked_log import lock_log
from lineflock.operations.log_writer import Author, LogWriter, broadcast_operations
from lineflock.operations.prepared import prepare_operation
from lineflock.operations.rows import OperationRow
from lineflock.operations.storage import advance_drawing
from lineflock.participants.services import end_participation, load_participant


class RevertWriter:
    """Appends batches of edits as one change set of the owner, even past the path limit.

    The caller advances the drawing to `log` once, at the end: each version of the drawing's row
    within a transaction slows the foreign key check of every later operation.
    """

    def __init__(self, drawing: Drawing, owner: User) -> None:
        self.log = lock_log(drawing.id, [])
        self._author = Author(str(owner.id), owner.username)
        self._header = {
            "drawingId": str(drawing.id),
            "changeSetId": str(uuid4()),
            "clientTime": get_current_time(),
        }
        self.last_rows: list[OperationRow] = []

    def append_edits(self, edits: list[Edit]) -> list[Edit]:
        """Append `edits`, and return those that the log rejects."""
        operations = [
            prepare_operation({"id": str(uuid4()), **self._header, **edit}) for edit in edits
        ]
        self.log.paths = lock_log(self.log.drawing_id, operations).paths
        writer = LogWriter(self.log, has_path_limit=False)
        rejected_edits = []
        for edit, operation in zip(edits, operations, strict=True):
            try:
                writer.append_operation(self._author, operation)
            except ApiError:
                rejected_edits.append(edit)
        self.last_rows = writer.write_rows(advances_drawing=False) or self.last_rows
        return rejected_edits


def revert_participant(owner: User, drawing_id: UUID, user_id: UUID) -> RevertResult:
    drawing = check_access(owner, drawing_id, Role.OWNER, lock=True).drawing
    end_participation(drawing, load_participant(drawing, user_id), ParticipantStatus.REMOVED)
    revert = Revert(
        drawing_id=drawing.id,
        user_id=user_id,
        sequence_number=drawing.sequence_number,
        end_sequence_number=drawing.sequence_number,
    )
    db.session.add(revert)
    reverts = db.session.scalars(select(Revert).where(Revert.drawing_id == drawing.id)).all()

    writer = RevertWriter(drawing, owner)
    rejected_edits = writer.append_edits(find_layer_edits(drawing, reverts))
    for edits in find_path_edits(drawing, user_id, reverts):
        rejected_edits += writer.append_edits(edits)
    # Deleting the participant's images may have made room for ones that the image limit rejected.
    rejected_edits = writer.append_edits(rejected_edits)
    advance_drawing(writer.log)
    revert.end_sequence_number = writer.log.sequence_number

    # Clients fetch the gap before the last batch in pages.
    if writer.last_rows:
        call_after_commit(broadcast_operations, drawing.id, writer.last_rows)
    return RevertResult(
        operation_count=revert.end_sequence_number - revert.sequence_number,
        skipped_count=len(rejected_edits),
        sequence_number=revert.end_sequence_number,
    )
