from lineflock.chat import services
from lineflock.chat.schemas import ChatMessageSchema, SendMessageRequest
from lineflock.database import commit_transaction
from lineflock.realtime.connections import Connection
from lineflock.realtime.events import EventBlueprint

events = EventBlueprint(ChatMessageSchema)


@events.on("chat:send")
def send_message(connection: Connection, payload: SendMessageRequest) -> ChatMessageSchema:
    message = services.send_message(connection.load_user(), payload)
    commit_transaction()
    return message
