import { t } from 'i18next';

import type { Account } from '@/account/Account';
import type { ChatScope } from '@/features/chat/ChatScope';
import { ChatIntroduction } from '@/features/chat/list/ChatIntroduction';
import { BubbleSkeleton } from '@/features/chat/list/ChatSkeleton';
import { DmMessage, GroupMessage } from '@/features/chat/message/BubbleMessage';
import { createUserSuggestion, getUserMentionLabel } from '@/features/chat/userMentions';
import { matchesUser } from '@/features/users/matchesUser';

import { ConversationAvatar } from './ConversationAvatar';
import {
  type ConversationDetails,
  getConversationTitle,
  listOtherMembers,
} from './conversationDetails';

export function createConversationChatScope(
  account: Account,
  conversation: ConversationDetails,
): ChatScope {
  const name = getConversationTitle(conversation, account.userId);
  const otherMembers = listOtherMembers(conversation, account.userId);
  return {
    id: conversation.id,
    placeholder: t('chat.placeholder', { name }),
    composerDisabledReason: null,
    canParticipate: true,
    canAttachFiles: true,
    canManageMessages: false,
    canPinMessages: true,
    introduction: (
      <ChatIntroduction
        picture={<ConversationAvatar conversation={conversation} size={72} />}
        title={name}
        description={t(`conversations.${conversation.kind}Introduction`, { name })}
      />
    ),
    skeleton: <BubbleSkeleton />,
    MessageLayout: conversation.kind === 'dm' ? DmMessage : GroupMessage,
    suggestMentions: async ({ trigger, text }) =>
      trigger === '@'
        ? otherMembers.filter((member) => matchesUser(member, text)).map(createUserSuggestion)
        : [],
    getMentionLabel: ({ id }) => getUserMentionLabel(account, id),
  };
}
