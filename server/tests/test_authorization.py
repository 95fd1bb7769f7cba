"""Calls every route and socket event as each kind of caller of one community drawing."""

from datetime import timedelta
from io import BytesIO

import pytest
from sqlalchemy import update

from lineflock.accounts.models import User
from lineflock.database import db, get_current_time
from tests.support.assertions import get_error
from tests.support.drawing_state import publish_drawing
from tests.support.images import encode_image
from tests.support.members import Socket
from tests.support.valid_input import (
    build_valid_payloads,
    create_path_parameters,
    create_valid_body,
)

# The owner calls last, since the owner's calls can delete the drawing or change its code.
CALLERS = ("guest", "suspended", "blocked", "stranger", "removed", "viewer", "editor", "owner")

# Each policy maps a caller to the expected error code, or to None for success.
PUBLIC = dict.fromkeys(CALLERS)
SIGNED_IN = PUBLIC | {"guest": "unauthorized"}
MEMBERS = SIGNED_IN | {"suspended": "account_suspended"}
PARTICIPANTS = MEMBERS | {
    "blocked": "not_participant",
    "stranger": "not_participant",
    "removed": "participant_removed",
}
EDITORS = PARTICIPANTS | {"viewer": "view_only"}
OWNER = PARTICIPANTS | {"viewer": "owner_only", "editor": "owner_only"}

ROUTE_POLICIES = {
    "GET /health": PUBLIC,
    "GET /ready": PUBLIC,
    "POST /auth/request-code": PUBLIC,
    "POST /auth/verify": dict.fromkeys(CALLERS, "code_expired"),
    "POST /auth/sign-out": SIGNED_IN,
    "GET /me": SIGNED_IN,
    "DELETE /me": SIGNED_IN,
    "PUT /me/username": MEMBERS,
    "POST /me/subscription": MEMBERS,
    "GET /palettes": MEMBERS,
    "PUT /palettes/{paletteId}": MEMBERS,
    "DELETE /palettes/{paletteId}": MEMBERS,
    "GET /blocks": MEMBERS,
    "PUT /blocks/{userId}": MEMBERS,
    "DELETE /blocks/{userId}": MEMBERS,
    "POST /reports": PARTICIPANTS,
    "GET /community": MEMBERS,
    "POST /join": MEMBERS | {"blocked": "blocked_by_owner", "removed": "participant_removed"},
    "GET /drawings": MEMBERS,
    "POST /drawings": MEMBERS,
    "GET /drawings/{drawingId}": PARTICIPANTS,
    "PATCH /drawings/{drawingId}": OWNER,
    "DELETE /drawings/{drawingId}": OWNER,
    "POST /drawings/{drawingId}/join-code": OWNER,
    "GET /drawings/{drawingId}/paths": PARTICIPANTS,
    "GET /drawings/{drawingId}/operations": PARTICIPANTS,
    "GET /drawings/{drawingId}/timeline": PARTICIPANTS,
    "GET /drawings/{drawingId}/messages": PARTICIPANTS,
    "GET /drawings/{drawingId}/thumbnail": MEMBERS | {"blocked": "not_participant"},
    "POST /drawings/{drawingId}/images": EDITORS,
    "GET /drawings/{drawingId}/images/{fileName}": PARTICIPANTS,
    "GET /drawings/{drawingId}/participants": PARTICIPANTS,
    "PATCH /drawings/{drawingId}/participants/{userId}": OWNER,
    "DELETE /drawings/{drawingId}/participants/{userId}": OWNER,
    "POST /drawings/{drawingId}/participants/{userId}/revert": OWNER,
}

EVENT_POLICIES = {
    "drawing:join": PARTICIPANTS,
    "drawing:head": PARTICIPANTS,
    "drawing:leave": PARTICIPANTS,
    "op": EDITORS,
    "presence": PARTICIPANTS,
    "chat:send": PARTICIPANTS,
}


@pytest.fixture
def sockets(app, create_member, owner, editor, viewer, stranger, drawing):
    """An open socket for each signed-in caller, by member. All of them have Pro."""
    publish_drawing(owner, drawing)
    suspended, blocked, removed = map(create_member, ("suspended", "blocked", "removed"))
    suspended.join(drawing)
    removed.join(drawing)
    # The sockets open first, so that no event can rely on the checks of the handshake.
    sockets = {member: member.connect(drawing) for member in (owner, editor, viewer, removed)}
    sockets |= {member: member.connect() for member in (stranger, blocked, suspended)}
    owner.put(f"/blocks/{blocked.id}")
    owner.delete(f"/drawings/{drawing['id']}/participants/{removed.id}")
    with app.app_context():
        db.session.execute(
            update(User).values(pro_expires_at=get_current_time() + timedelta(days=1))
        )
        db.session.get(User, suspended.id).suspended_at = get_current_time()
        db.session.commit()
    return sockets


def test_every_route_has_a_policy(app):
    routes = {
        f"{method} {rule.rule.replace('<', '{').replace('>', '}')}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"OPTIONS"}
        if not (method == "HEAD" and "GET" in rule.methods) and not rule.rule.startswith("/dev/")
    }
    assert routes == set(ROUTE_POLICIES)


def test_every_event_has_a_policy(app):
    assert set(app.extensions["socket_events"]) == set(EVENT_POLICIES)


@pytest.mark.parametrize("route", ROUTE_POLICIES)
def test_route_follows_its_policy(create_member, guest, owner, drawing, sockets, route):
    method, template = route.split()
    url = template.format(**create_path_parameters(template, owner, drawing, create_member))
    headers = {member.username: {"Authorization": f"Bearer {member.token}"} for member in sockets}
    codes = {}
    for caller in CALLERS:
        if route.endswith("/images"):
            body = {"data": {"file": (BytesIO(encode_image()), "photo.png")}}
        else:
            body = {"json": create_valid_body(route, owner, drawing)}
        response = guest.open(
            url, method=method, headers=headers.get(caller), buffered=True, **body
        )
        codes[caller] = None if response.status_code < 300 else response.json["error"]["code"]
    assert codes == ROUTE_POLICIES[route]


@pytest.mark.parametrize("event_name", EVENT_POLICIES)
def test_event_follows_its_policy(app, drawing, sockets, event_name):
    codes = {"guest": None if Socket(app, {}).is_connected() else "unauthorized"}
    for member, socket in sockets.items():
        error = get_error(socket.call(event_name, build_valid_payloads(drawing)[event_name][0]))
        codes[member.username] = error and error[1]
    assert codes == EVENT_POLICIES[event_name]
