"""A body mentions a user as `<@id>`, a role as `<@&id>` and a channel as `<#id>`."""

import re

from veranda.channels.access import ChannelAccess
from veranda.core.ids import ID_PATTERN
from veranda.messages.models import Message
from veranda.roles.permissions import Permission
from veranda.scopes.access import ScopeAccess

USER_MENTION = re.compile(f"<@({ID_PATTERN})>")
ROLE_MENTION = re.compile(f"<@&({ID_PATTERN})>")


def find_mentioned_ids(access: ScopeAccess, body: str, reply_to: Message | None) -> list[str]:
    mentioned_ids = set(USER_MENTION.findall(body))
    if isinstance(access, ChannelAccess):
        # A role id in the user syntax would bypass the permission check below.
        mentioned_ids -= access.rules.permissions_by_role_id.keys()
    if Permission.MANAGE_MESSAGES in access.permissions:
        mentioned_ids.update(ROLE_MENTION.findall(body))
    if reply_to:
        mentioned_ids.add(reply_to.author_id)
    return sorted(mentioned_ids - {access.user_id})
