from uuid import uuid4


def build_message(drawing, text="Hello"):
    return {"id": str(uuid4()), "drawingId": drawing["id"], "text": text}


def send_message(member, drawing, text="Hello"):
    return member.connect().call("chat:send", build_message(drawing, text))


def fetch_message_texts(member, drawing, **query):
    messages = member.get_items(f"/drawings/{drawing['id']}/messages", **query)
    return [message["text"] for message in messages]
