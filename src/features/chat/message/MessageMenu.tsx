import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LongPressMenu } from '@/components/LongPressMenu';
import { useUser } from '@/features/users/userQueries';
import { formatTime } from '@/i18n/formatters';
import { getAccessibilityActionProps } from '@/lib/accessibilityActions';

import type { ChatRow } from '../list/chatRows';
import { useInlineActions } from './useInlineActions';
import { useMessageActions } from './useMessageActions';

type MessageMenuProps = { row: ChatRow; children: ReactElement };

/** Offers a message's actions on a long press, and to screen readers. */
export function MessageMenu({ row, children }: MessageMenuProps): ReactNode {
  const { t } = useTranslation();
  const { message } = row;
  const menuActions = useMessageActions(row);
  const inlineActions = useInlineActions(message);
  const name = useUser(message.authorId)?.displayName ?? t('common.unknownUser');
  return (
    <LongPressMenu actions={menuActions}>
      <View
        accessible
        accessibilityHint={t('chat.sentBy', { name, time: formatTime(message.createdAt) })}
        {...getAccessibilityActionProps([...inlineActions, ...menuActions])}
      >
        {children}
      </View>
    </LongPressMenu>
  );
}
