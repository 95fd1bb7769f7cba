from flask import Response

from lineflock.accounts.authentication import get_current_user
from lineflock.billing.limits import check_pro
from lineflock.drawings.access import check_access
from lineflock.drawings.schemas import DrawingReference
from lineflock.operations.queries import read_operation_page
from lineflock.operations.schemas import OperationQuery
from lineflock.routing import create_blueprint, create_json_response
from lineflock.timeline.schemas import TimelinePage

blueprint = create_blueprint("timeline")


@blueprint.get("/drawings/<drawingId>/timeline", responses={200: TimelinePage})
def list_timeline(path: DrawingReference, query: OperationQuery) -> Response:
    """List the drawing's history, oldest first. Requires Pro."""
    user = get_current_user()
    drawing = check_access(user, path.drawing_id).drawing
    check_pro(user)
    page = read_operation_page(
        drawing.id,
        query,
        initialLayers=drawing.initial_layers,
        sequenceNumber=drawing.sequence_number,
    )
    return create_json_response(page)
