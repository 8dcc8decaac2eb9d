from apiflask import APIBlueprint

from veranda.audit import listing
from veranda.audit.schemas import AuditPage
from veranda.auth.guard import get_current_user_id
from veranda.core.pagination import PageQuery

blueprint = APIBlueprint("audit", __name__)


@blueprint.get("/communities/<id:community_id>/audit-log")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(AuditPage)
def list_audit_entries(community_id: str, query: PageQuery) -> AuditPage:
    return listing.list_audit_entries(get_current_user_id(), community_id, query)
