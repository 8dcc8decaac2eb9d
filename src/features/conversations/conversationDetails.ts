import { t } from 'i18next';

import type { Conversation, UserSummary } from '@/api/generated';
import { formatList } from '@/i18n/formatters';

export type ConversationDetails = Omit<Conversation, 'lastMessage' | 'lastMessageAt'>;

export function listOtherMembers({ members }: ConversationDetails, userId: string): UserSummary[] {
  return members.filter(({ id }) => id !== userId);
}

/** Returns undefined for a group. */
export function getDmPartner(
  conversation: ConversationDetails,
  userId: string,
): UserSummary | undefined {
  return conversation.kind === 'dm' ? listOtherMembers(conversation, userId)[0] : undefined;
}

export function getConversationTitle(conversation: ConversationDetails, userId: string): string {
  const names = listOtherMembers(conversation, userId).map((member) => member.displayName);
  return conversation.name ?? (formatList(names) || t('conversations.emptyGroupTitle'));
}
