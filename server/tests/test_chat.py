from lineflock.chat import services
from tests.support.assertions import get_error
from tests.support.chat import build_message, fetch_message_texts, send_message


def test_message_is_broadcast_to_the_room(owner, editor, drawing):
    socket = owner.connect(drawing)
    message = send_message(editor, drawing)
    assert message["username"] == "editor"
    assert socket.get_events("chat:message") == [message]


def test_text_is_trimmed(owner, drawing):
    assert send_message(owner, drawing, " \n a\nb \u3000")["text"] == "a\nb"


def test_retry_returns_the_first_message_without_posting_again(owner, drawing):
    socket = owner.connect(drawing)
    request = build_message(drawing)
    first, *retries = (socket.call("chat:send", request) for _ in range(12))
    assert retries == [first] * 11
    assert socket.get_events("chat:message") == [first]
    assert fetch_message_texts(owner, drawing) == ["Hello"]


def test_id_of_another_users_message_is_refused(owner, editor, drawing):
    request = build_message(drawing)
    owner.connect().call("chat:send", request)
    assert get_error(editor.connect().call("chat:send", request)) == (409, "message_id_taken")


def test_history_is_paged_from_the_newest(owner, drawing, monkeypatch):
    monkeypatch.setattr(services, "PAGE_SIZE", 2)
    for text in "abcde":
        send_message(owner, drawing, text)
    assert fetch_message_texts(owner, drawing) == list("edcba")


def test_since_lists_only_missed_messages(owner, drawing, monkeypatch):
    monkeypatch.setattr(services, "PAGE_SIZE", 2)
    messages = [send_message(owner, drawing, text) for text in "abcde"]
    assert fetch_message_texts(owner, drawing, since=messages[1]["sequenceNumber"]) == list("edc")


def test_history_holds_only_its_own_drawing(owner, drawing):
    send_message(owner, owner.create_drawing())
    assert fetch_message_texts(owner, drawing) == []


def test_history_shows_the_current_username(owner, drawing):
    send_message(owner, drawing)
    owner.put("/me/username", json={"username": "renamed"})
    assert owner.get_items(f"/drawings/{drawing['id']}/messages")[0]["username"] == "renamed"
