from apiflask import APIBlueprint

from veranda.auth.guard import get_current_user_id
from veranda.search import service
from veranda.search.schemas import SearchQuery, SearchResultPage

blueprint = APIBlueprint("search", __name__)


@blueprint.get("/scopes/<id:scope_id>/search")
@blueprint.input(SearchQuery, location="query", arg_name="query")
@blueprint.output(SearchResultPage)
def search_scope(scope_id: str, query: SearchQuery) -> SearchResultPage:
    return service.search_scope(get_current_user_id(), scope_id, query)


@blueprint.get("/communities/<id:community_id>/search")
@blueprint.input(SearchQuery, location="query", arg_name="query")
@blueprint.output(SearchResultPage)
def search_community(community_id: str, query: SearchQuery) -> SearchResultPage:
    return service.search_community(get_current_user_id(), community_id, query)


@blueprint.get("/conversations/search")
@blueprint.input(SearchQuery, location="query", arg_name="query")
@blueprint.output(SearchResultPage)
def search_conversations(query: SearchQuery) -> SearchResultPage:
    return service.search_conversations(get_current_user_id(), query)
