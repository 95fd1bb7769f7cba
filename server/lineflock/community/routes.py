from lineflock.accounts.authentication import get_current_user
from lineflock.community import services
from lineflock.community.schemas import CommunityPage, CommunityPageQuery
from lineflock.routing import create_blueprint

blueprint = create_blueprint("community")


@blueprint.get("/community", responses={200: CommunityPage})
def list_community_drawings(query: CommunityPageQuery) -> CommunityPage:
    """List community drawings, most recently active first."""
    return services.list_community_drawings(get_current_user(), query)
