from uuid import uuid4


def build_anchor(x, y, **handles):
    return {"x": x, "y": y, "inX": 0, "inY": 0, "outX": 0, "outY": 0, **handles}


def build_path(drawing, **overrides):
    return {
        "layerId": drawing["layers"][0]["id"],
        "kind": "stroke",
        "anchors": [build_anchor(100, 100), build_anchor(200, 150)],
        "closed": False,
        "strokeColor": "#000000",
        "fillColor": None,
        "strokeWidth": 4,
        "opacity": 1,
        "z": 1,
        "imageUrl": None,
        "imageW": None,
        "imageH": None,
        "transform": [1, 0, 0, 1, 0, 0],
        **overrides,
    }


def build_operation(drawing, operation_type, path_id=None, payload=None, **fields):
    return {
        "id": str(uuid4()),
        "drawingId": drawing["id"],
        "changeSetId": str(uuid4()),
        "type": operation_type,
        "pathId": path_id,
        "payload": payload,
        "clientTime": "2026-03-04T05:06:07.089000Z",
        **fields,
    }


def build_add(drawing, path_id=None, **path_overrides):
    path = build_path(drawing, **path_overrides)
    return build_operation(drawing, "add", path_id or str(uuid4()), path)


def build_update(drawing, path_id, **path_overrides):
    return build_operation(drawing, "update", path_id, build_path(drawing, **path_overrides))


def build_delete(drawing, path_id):
    return build_operation(drawing, "delete", path_id)
