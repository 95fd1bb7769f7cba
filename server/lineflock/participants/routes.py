from flask import Response

from lineflock.accounts.authentication import get_current_user
from lineflock.database import commit_transaction
from lineflock.drawings.schemas import DrawingReference, DrawingSchema, serialize_drawing
from lineflock.participants import services
from lineflock.participants.schemas import (
    JoinRequest,
    ParticipantPage,
    ParticipantQuery,
    ParticipantReference,
    ParticipantSchema,
    UpdateParticipantRequest,
    serialize_participant,
)
from lineflock.routing import create_blueprint, create_empty_response

blueprint = create_blueprint("participants")


@blueprint.post("/join", responses={200: DrawingSchema})
def join_drawing(body: JoinRequest) -> DrawingSchema:
    """Join any drawing by its code, or a community drawing by its id."""
    drawing, role = services.join_drawing(get_current_user(), body)
    commit_transaction()
    return serialize_drawing(drawing, role)


@blueprint.get("/drawings/<drawingId>/participants", responses={200: ParticipantPage})
def list_participants(path: DrawingReference, query: ParticipantQuery) -> ParticipantPage:
    return services.list_participants(get_current_user(), path.drawing_id, query)


@blueprint.patch("/drawings/<drawingId>/participants/<userId>", responses={200: ParticipantSchema})
def update_participant(
    path: ParticipantReference, body: UpdateParticipantRequest
) -> ParticipantSchema:
    participant = services.set_participant_role(
        get_current_user(), path.drawing_id, path.user_id, body.role
    )
    commit_transaction()
    return serialize_participant(participant)


@blueprint.delete("/drawings/<drawingId>/participants/<userId>", responses={204: None})
def remove_participant(path: ParticipantReference) -> Response:
    """Remove a participant. With the caller's own `userId`, leave the drawing."""
    services.remove_participant(get_current_user(), path.drawing_id, path.user_id)
    commit_transaction()
    return create_empty_response()
