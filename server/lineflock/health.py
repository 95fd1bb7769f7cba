from flask import Response
from sqlalchemy import select

from lineflock.database import db
from lineflock.drawings.models import Drawing
from lineflock.errors import ApiError
from lineflock.rate_limits import get_rate_limiter
from lineflock.routing import create_empty_response, create_public_blueprint

blueprint = create_public_blueprint("health")


@blueprint.get("/health", responses={204: None})
def check_liveness() -> Response:
    """Answer while the process runs. The app probes this with HEAD."""
    return create_empty_response()


@blueprint.get("/ready", responses={204: None})
def check_readiness() -> Response:
    """Answer when PostgreSQL holds the schema and Redis responds."""
    db.session.execute(select(Drawing.id).limit(1))
    if not get_rate_limiter().storage.check():
        raise ApiError(503, "service_unavailable", "Redis is unavailable.")
    return create_empty_response()
