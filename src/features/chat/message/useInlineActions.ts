import { uniqBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';

import type { Message } from '@/api/generated';
import { listLinkUrls, parseMarkdown } from '@/features/messages/markdown';
import { splitMentions } from '@/features/messages/mentions';
import { useOpenProfile } from '@/features/users/profileTarget';
import type { LabelledAction } from '@/lib/accessibilityActions';

import { useChat } from '../ChatContext';
import { openLink } from '../text/openLink';

/** Lists a message's links, user mentions and quote, which a screen reader cannot focus singly. */
export function useInlineActions({ body, replyTo }: Message): LabelledAction[] {
  const { t } = useTranslation();
  const { scope, store } = useChat();
  const openProfile = useOpenProfile();

  const linkActions = listLinkUrls(parseMarkdown(body)).map((url) => ({
    label: t('chat.openUrl', { url }),
    onSelect: () => void openLink(url, { isMasked: false }),
  }));
  const mentionActions = splitMentions(body)
    .filter((part) => typeof part !== 'string')
    .filter(({ kind }) => kind === 'user')
    .map((mention) => ({
      label: t('profile.view', { name: scope.getMentionLabel(mention) }),
      onSelect: () => openProfile(mention.id),
    }));
  const actions = uniqBy([...linkActions, ...mentionActions], ({ label }) => label);
  if (!replyTo) return actions;

  const { sequenceNumber } = replyTo;
  const jumpAction = {
    label: t('chat.jumpToOriginal'),
    onSelect: () => store.setState({ scrollRequest: { target: 'message', sequenceNumber } }),
  };
  return [...actions, jumpAction];
}
