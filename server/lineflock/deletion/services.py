from sqlalchemy import delete, select

from lineflock.accounts.authentication import lock_user
from lineflock.accounts.models import SignInCode, User
from lineflock.database import db
from lineflock.drawings.models import Drawing, Participant, ParticipantStatus, Role
from lineflock.drawings.services import mark_drawing_deleted
from lineflock.participants.services import end_participation
from lineflock.realtime.revalidation import revalidate_sockets


def delete_account(user: User) -> None:
    """Delete `user` and their drawings. Their operations and participant rows elsewhere stay.

    Foreign keys cascade to their sessions, palettes, messages and blocks.
    """
    lock_user(user)
    # Locking in id order keeps two simultaneous deletions from deadlocking.
    drawings = db.session.scalars(
        select(Drawing)
        .join(Participant)
        .where(Participant.user_id == user.id, Drawing.deleted_at.is_(None))
        .order_by(Drawing.id)
        .with_for_update(key_share=True, of=Drawing)
    ).all()
    for drawing in drawings:
        participant = db.session.get_one(Participant, (drawing.id, user.id))
        if participant.role is Role.OWNER:
            mark_drawing_deleted(drawing)
        else:
            end_participation(drawing, participant, ParticipantStatus.LEFT)
    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    db.session.execute(delete(User).where(User.id == user.id))
    revalidate_sockets(user.id)
