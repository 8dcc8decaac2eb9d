from collections.abc import Collection

from sqlalchemy import ColumnElement, cast, exists, false
from sqlalchemy.dialects.postgresql import TSQUERY

from veranda.attachments.models import Attachment
from veranda.channels.visibility import list_visible_channel_ids
from veranda.communities.access import get_community_access
from veranda.core.rate_limits import RateLimit, enforce_rate_limit
from veranda.messages.models import Message
from veranda.scopes.access import get_scope_access
from veranda.search.highlights import find_highlights
from veranda.search.matching import fetch_matching_page
from veranda.search.schemas import SearchQuery, SearchResult, SearchResultPage
from veranda.search.terms import build_search_query
from veranda.sync.service import list_conversation_ids

SEARCH_LIMIT = RateLimit("search", count=180, minutes=1)


def search_scope(user_id: str, scope_id: str, query: SearchQuery) -> SearchResultPage:
    access = get_scope_access(user_id, scope_id)
    return search_messages(user_id, [access.scope_id], query)


def search_community(user_id: str, community_id: str, query: SearchQuery) -> SearchResultPage:
    access = get_community_access(user_id, community_id)
    return search_messages(user_id, list_visible_channel_ids(user_id, access.community.id), query)


def search_conversations(user_id: str, query: SearchQuery) -> SearchResultPage:
    return search_messages(user_id, list_conversation_ids(user_id), query)


def search_messages(
    user_id: str, scope_ids: Collection[str], query: SearchQuery
) -> SearchResultPage:
    """The caller authorizes `scope_ids`."""
    enforce_rate_limit(SEARCH_LIMIT, user_id)
    conditions: list[ColumnElement[bool]] = [Message.system_event.is_(None)]
    if query.text:
        conditions.append(build_text_condition(query.text))
    if query.author_id:
        conditions.append(Message.author_id == query.author_id)
    if query.attachment_kind:
        has_kind = exists().where(
            Attachment.message_id == Message.id, Attachment.kind == query.attachment_kind
        )
        conditions += [Message.attachment_kind.is_not(None), has_kind]
    messages, next_cursor = fetch_matching_page(user_id, scope_ids, query, *conditions)
    results = [
        SearchResult(message=message, highlights=find_highlights(message.body, query.text))
        for message in messages
    ]
    return SearchResultPage(items=results, next_cursor=next_cursor)


def build_text_condition(text: str) -> ColumnElement[bool]:
    search_query = build_search_query(text)
    if not search_query:
        return false()
    return Message.search_vector.bool_op("@@")(cast(search_query, TSQUERY))
