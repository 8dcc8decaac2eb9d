from typing import Annotated, Self

from pydantic import StringConstraints, model_validator

from veranda.attachments.models import AttachmentKind
from veranda.core.pagination import PageQuery
from veranda.core.schemas import Id, Schema
from veranda.messages.schemas import MessageSchema

MAX_SEARCH_LENGTH = 100

SearchText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_SEARCH_LENGTH)]


class SearchQuery(PageQuery):
    text: SearchText = ""
    author_id: Id | None = None
    attachment_kind: AttachmentKind | None = None

    @model_validator(mode="after")
    def require_criterion(self) -> Self:
        if not (self.text or self.author_id or self.attachment_kind):
            raise ValueError("at least one of text, authorId and attachmentKind must be set")
        return self


class TextRange(Schema):
    """Indexes count Unicode code points. `end` is exclusive."""

    start: int
    end: int


class SearchResult(Schema):
    message: MessageSchema
    # The ranges of the message's body that match the search text.
    highlights: list[TextRange]


class SearchResultPage(Schema):
    """Results, newest first."""

    items: list[SearchResult]
    next_cursor: str | None
