import { compact } from 'es-toolkit/array';
import { setStringAsync } from 'expo-clipboard';
import { ArrowBendUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowBendUpLeft';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { SmileyIcon } from 'phosphor-react-native/src/icons/Smiley';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import { confirmAction } from '@/components/confirmAction';
import type { MenuAction } from '@/components/LongPressMenu';
import { showToast } from '@/components/toast';
import { decodeMentions } from '@/features/messages/mentions';
import { enqueueMessageChange } from '@/features/messages/messageChanges';

import { useChat } from '../ChatContext';
import type { ChatRow } from '../list/chatRows';
import { useStartReply } from './useStartReply';

/** Lists what the user may do with the row's message. */
export function useMessageActions(row: ChatRow): MenuAction[] {
  const { t } = useTranslation();
  const account = useAccount();
  const { scope, store } = useChat();
  const startReply = useStartReply(row);
  const { message } = row;
  const isStored = row.sendState === 'sent';
  const isOwn = message.authorId === account.userId;
  const hasText = message.body !== '';
  const canReact = isStored && scope.canParticipate;
  const canEdit = canReact && isOwn && hasText && scope.composerDisabledReason === null;
  const canDelete = isStored && (isOwn || scope.canManageMessages);

  function startEdit(): void {
    store.setState({ edit: { message, ...decodeMentions(message.body, scope.getMentionLabel) } });
  }

  async function copyText(): Promise<void> {
    await setStringAsync(decodeMentions(message.body, scope.getMentionLabel).text);
    showToast('success', t('chat.copied'));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('chat.deleteTitle'),
      message: t('chat.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) enqueueMessageChange(account, message.id, { type: 'delete' });
  }

  if (message.deletedAt) return [];
  return compact<MenuAction | false | null>([
    canReact && {
      label: t('chat.actions.react'),
      icon: SmileyIcon,
      iosSymbol: 'face.smiling',
      onSelect: () => store.setState({ reactionSheet: { kind: 'picker', message } }),
    },
    message.reactions.length > 0 && {
      label: t('chat.viewReactions'),
      icon: UsersIcon,
      iosSymbol: 'person.2',
      onSelect: () => store.setState({ reactionSheet: { kind: 'list', message } }),
    },
    startReply && {
      label: t('chat.actions.reply'),
      icon: ArrowBendUpLeftIcon,
      iosSymbol: 'arrowshape.turn.up.left',
      onSelect: startReply,
    },
    canEdit && {
      label: t('chat.actions.edit'),
      icon: PencilSimpleIcon,
      iosSymbol: 'pencil',
      onSelect: startEdit,
    },
    hasText && {
      label: t('chat.actions.copy'),
      icon: CopyIcon,
      iosSymbol: 'doc.on.doc',
      onSelect: copyText,
    },
    canDelete && {
      label: t('chat.actions.delete'),
      icon: TrashIcon,
      iosSymbol: 'trash',
      isDestructive: true,
      onSelect: confirmDeletion,
    },
  ]);
}
