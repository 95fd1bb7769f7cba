from sqlalchemy import update

from lineflock.database import db
from lineflock.drawings.models import Drawing
from lineflock.operations.batches import MAX_BATCH_SIZE


def publish_drawing(owner, drawing):
    response = owner.patch(f"/drawings/{drawing['id']}", json={"visibility": "community"})
    assert response.status_code == 200, response.json
    return response.json


def commit_operations(member, *operations):
    """Send `operations`, check that all are accepted, and return their path ids."""
    socket = member.connect()
    for start_index in range(0, len(operations), MAX_BATCH_SIZE):
        results = socket.call("op", list(operations[start_index : start_index + MAX_BATCH_SIZE]))
        assert all("sequenceNumber" in result for result in results), results
    return [operation["pathId"] for operation in operations]


def fetch_drawing(member, drawing):
    return member.get(f"/drawings/{drawing['id']}").json


def fetch_paths(member, drawing):
    """Return the live paths by id."""
    return {path["id"]: path for path in member.get_items(f"/drawings/{drawing['id']}/paths")}


def set_drawing_columns(app, drawing, **values):
    with app.app_context():
        db.session.execute(update(Drawing).where(Drawing.id == drawing["id"]).values(values))
        db.session.commit()
