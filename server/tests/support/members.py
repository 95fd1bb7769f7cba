from functools import partialmethod
from uuid import uuid4

from lineflock.accounts.authentication import issue_token
from lineflock.accounts.services import get_or_create_user, set_username
from lineflock.database import commit_transaction


class Socket:
    """A Socket.IO client that calls the application in process."""

    def __init__(self, app, auth):
        self.client = app.extensions["socketio"].test_client(app, auth=auth)

    def call(self, event_name, payload):
        """Send an event and return its acknowledgement."""
        return self.client.emit(event_name, payload, callback=True)

    def get_events(self, event_name):
        """Return the payload of every `event_name` event received so far."""
        return [event["args"][0] for event in self.client.queue if event["name"] == event_name]

    def is_connected(self):
        return self.client.is_connected()


class Member:
    """A signed-in user and their HTTP client."""

    def __init__(self, app, user, token):
        self.app = app
        self.id = str(user.id)
        self.email = user.email
        self.username = user.username
        self.token = token

    def request(self, method, url, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.app.test_client().open(url, method=method, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def create_drawing(self, **fields):
        response = self.post("/drawings", json={"id": str(uuid4()), "title": "Harbour", **fields})
        assert response.status_code == 201, response.json
        return response.json

    def join(self, drawing):
        response = self.post("/join", json={"code": drawing["joinCode"]})
        assert response.status_code == 200, response.json
        return response.json

    def connect(self, drawing=None):
        """Open a socket, and join the room of `drawing` when it is given."""
        socket = Socket(self.app, {"token": self.token})
        if drawing is not None:
            acknowledgement = socket.call("drawing:join", {"drawingId": drawing["id"]})
            assert "error" not in acknowledgement, acknowledgement
        return socket

    def get_pages(self, url, **query):
        """Return every page of a list."""
        pages = [self.get(url, query_string=query).json]
        while cursor := pages[-1]["nextCursor"]:
            pages.append(self.get(url, query_string={**query, "cursor": cursor}).json)
        return pages

    def get_items(self, url, **query):
        return [item for page in self.get_pages(url, **query) for item in page["items"]]


def sign_up_member(app, username):
    """Create the account of `username` if it is missing, and start a new session."""
    with app.app_context():
        user = get_or_create_user(f"{username.lower()}@example.com")
        set_username(user, username)
        token = issue_token(user)
        commit_transaction()
        return Member(app, user, token)
