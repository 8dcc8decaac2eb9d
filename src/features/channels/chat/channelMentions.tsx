import type { Account } from '@/account/Account';
import type { Channel, Role } from '@/api/generated';
import type { MentionSuggestion } from '@/features/chat/ChatScope';
import { createUserSuggestion, getUserMentionLabel } from '@/features/chat/userMentions';
import { searchMembers } from '@/features/communities/memberQueries';
import type { Mention, MentionQuery } from '@/features/messages/mentions';
import { getRoleMentionName } from '@/features/roles/roleDetails';
import { RoleIcon } from '@/features/roles/RoleIcon';
import { matchesQuery } from '@/lib/text';

import { ChannelIcon } from '../ChannelIcon';

const MAX_SUGGESTIONS_PER_KIND = 10;

type MentionSources = { account: Account; channel: Channel; roles: Role[]; channels: Channel[] };

export async function suggestChannelMentions(
  { account, channel, roles, channels }: MentionSources,
  { trigger, text }: MentionQuery,
): Promise<MentionSuggestion[]> {
  if (trigger === '#') {
    const textChannels = channels.filter(({ kind }) => kind === 'text');
    return filterByName(textChannels, text).map(createChannelSuggestion);
  }
  const users = await searchMembers(account, channel.communityId, {
    search: text,
    channelId: channel.id,
    limit: MAX_SUGGESTIONS_PER_KIND,
  });
  // A role mention notifies nobody unless its author has `manage_messages`.
  const notifiableRoles = channel.permissions.includes('manage_messages') ? roles : [];
  return [
    ...users.map(createUserSuggestion),
    ...filterByName(notifiableRoles, text).map(createRoleSuggestion),
  ];
}

export function getChannelMentionLabel(
  { account, roles, channels }: MentionSources,
  mention: Mention,
): string {
  switch (mention.kind) {
    case 'user':
      return getUserMentionLabel(account, mention.id);
    case 'role': {
      const role = roles.find(({ id }) => id === mention.id);
      return `@${role ? getRoleMentionName(role) : mention.id}`;
    }
    case 'channel':
      return `#${channels.find(({ id }) => id === mention.id)?.name ?? mention.id}`;
  }
}

function filterByName<Item extends { name: string }>(items: Item[], text: string): Item[] {
  return items.filter(({ name }) => matchesQuery(name, text)).slice(0, MAX_SUGGESTIONS_PER_KIND);
}

function createRoleSuggestion(role: Role): MentionSuggestion {
  const label = `@${getRoleMentionName(role)}`;
  return {
    mention: { kind: 'role', id: role.id },
    label,
    title: label,
    picture: <RoleIcon role={role} />,
  };
}

function createChannelSuggestion(channel: Channel): MentionSuggestion {
  return {
    mention: { kind: 'channel', id: channel.id },
    label: `#${channel.name}`,
    title: channel.name,
    picture: <ChannelIcon channel={channel} />,
  };
}
