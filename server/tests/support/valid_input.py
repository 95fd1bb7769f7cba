"""Valid input for every route and socket event."""

from uuid import uuid4

from lineflock.thumbnails.tasks import refresh_stale_thumbnails
from tests.support.chat import build_message, send_message
from tests.support.drawing_state import commit_operations
from tests.support.images import build_image_add, upload_image
from tests.support.operations import build_add, build_delete, build_operation


def create_path_parameters(template, owner, drawing, create_member):
    """Create the resources that the URL `template` names, and return its parameters."""
    parameters = {}
    if "{drawingId}" in template:
        parameters["drawingId"] = drawing["id"]
    if "{paletteId}" in template:
        parameters["paletteId"] = str(uuid4())
    if "{fileName}" in template:
        parameters["fileName"] = upload_image(owner, drawing).rpartition("/")[2]
    if "{userId}" in template:
        participant = create_member()
        participant.join(drawing)
        parameters["userId"] = participant.id
    if template.endswith("/thumbnail"):
        commit_operations(owner, build_add(drawing))
        refresh_stale_thumbnails()
    return parameters


def create_valid_body(route, owner, drawing):
    """Return a JSON body for `route`, or None when it takes none."""
    if route == "POST /reports":
        return {
            "subjectType": "message",
            "subjectId": send_message(owner, drawing)["id"],
            "drawingId": drawing["id"],
            "reason": "spam",
            "details": "Advertising",
        }
    unique_id = uuid4()
    email = f"{unique_id}@example.com"
    palette = {"name": "Sea", "swatches": ["#1A2B3C"]}
    bodies = {
        "POST /auth/request-code": {"email": email},
        "POST /auth/verify": {"email": email, "code": "123456"},
        "PUT /me/username": {"username": unique_id.hex[:20]},
        "POST /me/subscription": {"receipt": f"dev-pro:{unique_id}"},
        "PUT /palettes/{paletteId}": palette | {"updatedAt": drawing["updatedAt"]},
        "POST /join": {"code": drawing["joinCode"]},
        "POST /drawings": {"id": str(unique_id), "title": "Forest", "layers": drawing["layers"]},
        "PATCH /drawings/{drawingId}": {
            "title": "Forest",
            "visibility": "community",
            "newcomerRole": "viewer",
            "defaultPaletteId": str(unique_id),
            "defaultPalette": palette,
        },
        "PATCH /drawings/{drawingId}/participants/{userId}": {"role": "viewer"},
    }
    return bodies.get(route)


def build_valid_payloads(drawing):
    """Return one or more well-formed payloads for each event name."""
    reference = {"drawingId": drawing["id"]}
    head = reference | {"sequenceNumber": 0, "serverTime": drawing["updatedAt"]}
    layer_ids = [layer["id"] for layer in drawing["layers"]]
    layer_update = {"layerId": layer_ids[0], "name": "Sky", "visible": True, "locked": False}
    stroke = {
        "pathId": str(uuid4()),
        "startIndex": 0,
        "points": [1, 2],
        "strokeColor": "#000000",
        "strokeWidth": 4,
        "opacity": 1,
    }
    return {
        "drawing:join": [head],
        "drawing:head": [head],
        "drawing:leave": [reference],
        "presence": [reference | {"x": 1, "y": 2, "stroke": stroke}],
        "chat:send": [build_message(drawing)],
        "op": [
            build_add(drawing),
            build_image_add(drawing, f"/drawings/{drawing['id']}/images/{uuid4()}.png"),
            build_operation(drawing, "updateLayer", payload=layer_update),
            build_operation(drawing, "reorderLayers", payload={"layerIds": layer_ids}),
            [build_delete(drawing, str(uuid4())), build_delete(drawing, str(uuid4()))],
        ],
    }
