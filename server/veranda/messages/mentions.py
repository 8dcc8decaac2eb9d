"""A body mentions a user as `<@id>`, a role as `<@&id>` and a channel as `<#id>`."""

import re

from markdown_it import MarkdownIt

from veranda.channels.access import ChannelAccess
from veranda.core.ids import ID_PATTERN
from veranda.messages.models import Message
from veranda.roles.permissions import Permission
from veranda.scopes.access import ScopeAccess

USER_MENTION = re.compile(f"<@({ID_PATTERN})>")
ROLE_MENTION = re.compile(f"<@&({ID_PATTERN})>")
ANY_MENTION = re.compile(f"<(?:@&?|#)({ID_PATTERN})>")

# The rules of the app's parser, in src/features/messages/markdown.ts, that delimit code.
markdown_parser = MarkdownIt("zero").enable(["backticks", "blockquote", "fence", "list"])


def find_mentioned_ids(access: ScopeAccess, body: str, reply_to: Message | None) -> list[str]:
    text = remove_code(body) if ANY_MENTION.search(body) else body
    mentioned_ids = set(USER_MENTION.findall(text))
    if isinstance(access, ChannelAccess):
        # A role id in the user syntax would bypass the permission check below.
        mentioned_ids -= access.rules.permissions_by_role_id.keys()
    if Permission.MANAGE_MESSAGES in access.permissions:
        mentioned_ids.update(ROLE_MENTION.findall(text))
    if reply_to:
        mentioned_ids.add(reply_to.author_id)
    return sorted(mentioned_ids - {access.user_id})


def remove_code(body: str) -> str:
    """Drop code spans and blocks, in which the app shows a mention as plain text."""
    return " ".join(
        token.content
        for block in markdown_parser.parse(body)
        for token in block.children or ()
        if token.type == "text"
    )
