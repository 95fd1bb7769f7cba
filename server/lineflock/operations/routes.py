from flask import Response

from lineflock.accounts.authentication import get_current_user
from lineflock.drawings.access import check_access
from lineflock.drawings.schemas import DrawingReference
from lineflock.operations.queries import read_operation_page, read_path_page
from lineflock.operations.schemas import OperationPage, OperationQuery, PathPage
from lineflock.pagination import PageQuery
from lineflock.routing import create_blueprint, create_json_response

blueprint = create_blueprint("operations")


@blueprint.get("/drawings/<drawingId>/paths", responses={200: PathPage})
def list_paths(path: DrawingReference, query: PageQuery) -> Response:
    """List the live paths by id."""
    check_access(get_current_user(), path.drawing_id)
    return create_json_response(read_path_page(path.drawing_id, query.cursor))


@blueprint.get("/drawings/<drawingId>/operations", responses={200: OperationPage})
def list_operations(path: DrawingReference, query: OperationQuery) -> Response:
    """List committed operations in sequence order."""
    check_access(get_current_user(), path.drawing_id)
    return create_json_response(read_operation_page(path.drawing_id, query))
