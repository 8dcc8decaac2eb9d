from apiflask import APIBlueprint
from sqlalchemy import select

from veranda.auth.guard import allow_anonymous
from veranda.core.adapters import get_adapters
from veranda.core.database import db
from veranda.core.errors import ServiceUnavailableError

blueprint = APIBlueprint("health", __name__, enable_openapi=False)


@blueprint.get("/health")
@allow_anonymous
def get_health() -> dict[str, str]:
    return {"status": "ok"}


@blueprint.get("/ready")
@allow_anonymous
def get_readiness() -> dict[str, str]:
    db.session.execute(select(1))
    if not get_adapters().rate_limiter.storage.check():
        raise ServiceUnavailableError("Redis is unavailable")
    return {"status": "ok"}
