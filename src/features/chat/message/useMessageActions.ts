import { compact } from 'es-toolkit/array';
import { setStringAsync } from 'expo-clipboard';
import { ArrowBendUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowBendUpLeft';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import { PushPinSlashIcon } from 'phosphor-react-native/src/icons/PushPinSlash';
import { SmileyIcon } from 'phosphor-react-native/src/icons/Smiley';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import { confirmDiscard } from '@/components/confirmDiscard';
import type { MenuAction } from '@/components/LongPressMenu';
import { showToast } from '@/components/toast';
import { confirmMessageDeletion } from '@/features/messages/confirmMessageDeletion';
import { decodeMentions } from '@/features/messages/mentions';
import { enqueueMessageChange } from '@/features/messages/messageChanges';
import { openReportSheet } from '@/features/reports/openReportSheet';
import { ProfileCommunityContext } from '@/features/users/profileTarget';

import { useChat } from '../ChatContext';
import { hasUnsavedText } from '../composer/messageEdit';
import type { ChatRow } from '../list/chatRows';
import { useStartReply } from './useStartReply';

/** Lists what the user may do with the row's message. */
export function useMessageActions(row: ChatRow): MenuAction[] {
  const { t } = useTranslation();
  const account = useAccount();
  const { scope, store } = useChat();
  const communityId = use(ProfileCommunityContext);
  const startReply = useStartReply(row);
  const { message } = row;
  const isStored = row.sendState === 'sent';
  const isOwn = message.authorId === account.userId;
  const hasText = message.body !== '';
  const isPinned = message.pinnedAt !== null;
  const canReact = isStored && scope.canParticipate;
  const canEdit = canReact && isOwn && hasText && scope.composerDisabledReason === null;
  const canPin = canReact && scope.canPinMessages;
  const canDelete = isStored && (isOwn || scope.canManageMessages);

  async function startEdit(): Promise<void> {
    if (hasUnsavedText(store.getState().edit) && !(await confirmDiscard())) return;
    store.setState({ edit: { message, ...decodeMentions(message.body, scope.getMentionLabel) } });
  }

  async function copyText(): Promise<void> {
    await setStringAsync(decodeMentions(message.body, scope.getMentionLabel).text);
    showToast('success', t('chat.copied'));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmMessageDeletion();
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
    canPin && {
      label: t(isPinned ? 'pins.unpin' : 'pins.pin'),
      icon: isPinned ? PushPinSlashIcon : PushPinIcon,
      iosSymbol: isPinned ? 'pin.slash' : 'pin',
      onSelect: () =>
        enqueueMessageChange(account, message.id, { type: 'pin', isPinned: !isPinned }),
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
    !isOwn && {
      label: t('reports.report'),
      icon: FlagIcon,
      iosSymbol: 'flag',
      isDestructive: true,
      onSelect: () => openReportSheet(account, { userId: message.authorId, communityId, message }),
    },
  ]);
}
