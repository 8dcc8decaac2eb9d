from veranda.core.schemas import RequestSchema, Schema
from veranda.messages.schemas import MessageSchema


class PinRequest(RequestSchema):
    is_pinned: bool


class PinList(Schema):
    """The pinned messages of a scope, most recently pinned first."""

    items: list[MessageSchema]
