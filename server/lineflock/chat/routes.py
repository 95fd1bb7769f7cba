from lineflock.accounts.authentication import get_current_user
from lineflock.chat import services
from lineflock.chat.schemas import ChatMessagePage, ChatMessagePageQuery
from lineflock.drawings.schemas import DrawingReference
from lineflock.routing import create_blueprint

blueprint = create_blueprint("chat")


@blueprint.get("/drawings/<drawingId>/messages", responses={200: ChatMessagePage})
def list_messages(path: DrawingReference, query: ChatMessagePageQuery) -> ChatMessagePage:
    """List messages, newest first, without those of users whom the caller has blocked."""
    return services.list_messages(get_current_user(), path.drawing_id, query)
