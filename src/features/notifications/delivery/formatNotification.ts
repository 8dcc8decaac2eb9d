import { compact } from 'es-toolkit/array';
import { t } from 'i18next';

import type { Account } from '@/account/Account';
import { resolveServerUrl } from '@/account/Server';
import type {
  MessagesNotificationContent,
  NotificationDetails,
  NotifiedMessage,
  UserSummary,
} from '@/api/generated';
import { stripMarkdown } from '@/features/messages/markdown';
import { type Mention, splitMentions } from '@/features/messages/mentions';
import type { LocalNotification, NotificationSender } from '@/services/Notifier';

type FormatOptions = { hidesText: boolean; showsServerName: boolean };

export function getNotificationId(accountId: string, subjectId: string): string {
  return `${accountId}/${subjectId}`;
}

export function formatNotification(
  account: Account,
  { subjectId, communityId, communityName, content }: NotificationDetails,
  { hidesText, showsServerName }: FormatOptions,
): LocalNotification {
  const target = { accountId: account.id, kind: content.kind, subjectId, communityId };
  const common = {
    id: getNotificationId(account.id, subjectId),
    target,
    subtitle: compact([communityName, showsServerName && account.server.name]).join(' · '),
  };
  switch (content.kind) {
    case 'messages':
      return {
        ...common,
        ...formatThread(account, content, hidesText),
        target: { ...target, sequenceNumber: content.messages.at(-1)?.sequenceNumber },
      };
    case 'call': {
      const { caller, callKind, groupName } = content;
      return {
        ...common,
        target: { ...target, callKind },
        title: groupName ?? caller.displayName,
        body: groupName
          ? t(`calls.incomingFrom.${callKind}`, { name: caller.displayName })
          : t(`calls.incoming.${callKind}`),
        sender: createSender(account, caller),
        ringTimeoutMs: content.remainingRingSeconds * 1000,
      };
    }
    case 'friend_request': {
      const sender = createSender(account, content.requester);
      return { ...common, title: sender.name, body: t('notifications.friendRequest'), sender };
    }
    case 'report':
      return {
        ...common,
        title: t('notifications.newReport'),
        body: t(`reports.reasons.${content.reason}`),
      };
  }
}

function formatThread(
  account: Account,
  { scopeKind, scopeName, messages, mentionNames }: MessagesNotificationContent,
  hidesText: boolean,
): Pick<LocalNotification, 'title' | 'body' | 'sender' | 'thread'> {
  const isGroup = scopeKind !== 'dm';
  const lines = messages.map((message) => ({
    sender: createSender(account, message.author),
    text: formatMessageText(message, mentionNames, hidesText),
    timestamp: Date.parse(message.createdAt),
  }));
  const newest = lines.at(-1);
  if (!newest) throw new Error('messages must not be empty');
  const { sender, text } = newest;
  const titles = {
    dm: sender.name,
    group: scopeName ?? t('notifications.unnamedGroup'),
    channel: `#${scopeName}`,
  };
  return {
    title: titles[scopeKind],
    body: isGroup ? t('notifications.groupMessage', { name: sender.name, text }) : text,
    sender,
    thread: { isGroup, messages: lines },
  };
}

function formatMessageText(
  { body, attachmentKind, missedCallKind }: NotifiedMessage,
  mentionNames: Record<string, string>,
  hidesText: boolean,
): string {
  if (missedCallKind) return t(`calls.entry.missed.${missedCallKind}`);
  if (hidesText) return t('notifications.newMessage');
  const text = splitMentions(stripMarkdown(body))
    .map((part) => (typeof part === 'string' ? part : formatMention(part, mentionNames)))
    .join('');
  if (text !== '') return text;
  return attachmentKind ? t(`attachments.kinds.${attachmentKind}`) : t('notifications.newMessage');
}

function formatMention({ kind, id }: Mention, mentionNames: Record<string, string>): string {
  const unknownName = kind === 'user' ? t('common.unknownUser') : t(`chat.unknownMention.${kind}`);
  return (kind === 'channel' ? '#' : '@') + (mentionNames[id] ?? unknownName);
}

function createSender({ server }: Account, user: UserSummary): NotificationSender {
  const imageUrl = user.avatarUrl && resolveServerUrl(server, user.avatarUrl);
  return { id: user.id, name: user.displayName, imageUrl };
}
