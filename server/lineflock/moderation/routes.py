from flask import Response

from lineflock.accounts.authentication import get_current_user
from lineflock.database import commit_transaction
from lineflock.moderation import blocks, reports, reverts
from lineflock.moderation.schemas import (
    BlockedUserPage,
    CreateReportRequest,
    RevertResult,
    UserReference,
)
from lineflock.pagination import PageQuery
from lineflock.participants.schemas import ParticipantReference
from lineflock.routing import create_blueprint, create_empty_response

blueprint = create_blueprint("moderation")


@blueprint.post("/drawings/<drawingId>/participants/<userId>/revert", responses={200: RevertResult})
def revert_participant(path: ParticipantReference) -> RevertResult:
    """Remove a current or former participant, and undo their changes."""
    result = reverts.revert_participant(get_current_user(), path.drawing_id, path.user_id)
    commit_transaction()
    return result


@blueprint.post("/reports", responses={204: None})
def create_report(body: CreateReportRequest) -> Response:
    """Report a drawing, a message or a user to the operator."""
    reports.create_report(get_current_user(), body)
    commit_transaction()
    return create_empty_response()


@blueprint.get("/blocks", responses={200: BlockedUserPage})
def list_blocked_users(query: PageQuery) -> BlockedUserPage:
    return blocks.list_blocked_users(get_current_user(), query.cursor)


@blueprint.put("/blocks/<userId>", responses={204: None})
def block_user(path: UserReference) -> Response:
    blocks.block_user(get_current_user(), path.user_id)
    commit_transaction()
    return create_empty_response()


@blueprint.delete("/blocks/<userId>", responses={204: None})
def unblock_user(path: UserReference) -> Response:
    blocks.unblock_user(get_current_user(), path.user_id)
    commit_transaction()
    return create_empty_response()
