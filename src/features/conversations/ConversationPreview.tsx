import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import type { Conversation } from '@/api/generated';
import { Span } from '@/components/Text';
import { describeAttachments } from '@/features/attachments/describeAttachments';
import { describeCallEntry } from '@/features/calls/callText';
import { GroupEventText } from '@/features/groups/GroupEventText';
import { useDraft } from '@/features/messages/drafts';
import { applyMessageChanges, usePendingMessageChanges } from '@/features/messages/messageChanges';
import { MessageSnippet } from '@/features/messages/MessageSnippet';
import { createReplyPreview } from '@/features/messages/messageWindow';
import { createUnsentMessage, useOutboxEntries } from '@/features/messages/outbox';
import { useTypingUserIds } from '@/features/messages/typing';
import { useBlockedUserIds } from '@/features/privacy/blocks';
import { UserName } from '@/features/users/UserName';

/** The second line of a conversation's row, for use inside `Text`. */
export function ConversationPreview({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const isTyping = useTypingUserIds(conversation.id).length > 0;
  const draftText = useDraft(conversation.id).text.trim();
  const outboxEntries = useOutboxEntries(conversation.id);
  const changes = usePendingMessageChanges();
  const blockedIds = useBlockedUserIds();

  if (isTyping) return <Span color="primaryText">{t('conversations.typing')}</Span>;
  if (outboxEntries.some((entry) => entry.failureCode)) {
    return <Span color="dangerText">{t('conversations.messageNotSent')}</Span>;
  }
  if (draftText) {
    return (
      <>
        <Span color="warningText">{t('conversations.draftPrefix')}</Span>
        {draftText}
      </>
    );
  }

  const unsentEntry = outboxEntries.at(-1);
  const message = unsentEntry
    ? createUnsentMessage(unsentEntry, userId)
    : conversation.lastMessage && applyMessageChanges(conversation.lastMessage, changes, userId);
  if (!message) return t('conversations.noMessages');
  if (blockedIds.has(message.authorId)) return t('privacy.hiddenMessage');
  if (message.systemEvent?.type === 'call') return describeCallEntry(message.systemEvent);
  if (message.systemEvent) {
    return <GroupEventText actorId={message.authorId} event={message.systemEvent} />;
  }
  const isOwn = message.authorId === userId;
  const author = isOwn ? t('common.you') : <UserName userId={message.authorId} />;
  const attachmentKind = message.body === '' ? message.attachments[0]?.kind : undefined;
  if (attachmentKind && attachmentKind !== 'voice') {
    return (
      <>
        {author} {describeAttachments(message.attachments)}
      </>
    );
  }
  return (
    <>
      {(isOwn || conversation.kind === 'group') && <>{author}: </>}
      {attachmentKind ? (
        describeAttachments(message.attachments)
      ) : (
        <MessageSnippet preview={createReplyPreview(message)} />
      )}
    </>
  );
}
