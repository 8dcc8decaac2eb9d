import { compact } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDay } from '@/i18n/formatters';

import { useChat } from '../ChatContext';
import type { ChatRow } from '../list/chatRows';
import { MessageHighlight } from './MessageHighlight';
import { RowDivider } from './RowDivider';
import { SwipeToReply } from './SwipeToReply';
import { SystemMessage } from './SystemMessage';

/** gifted-chat renders every mounted row on each change, so rows are compared by value. */
export const MessageRow = memo(function MessageRow({ row }: { row: ChatRow }): ReactNode {
  const { t } = useTranslation();
  const { MessageLayout } = useChat().scope;
  const { message, startsDay, startsUnread } = row;
  const dividerLabel = compact([
    startsDay && formatDay(message.createdAt),
    startsUnread && t('chat.newMessages'),
  ]).join(' · ');
  return (
    <>
      {dividerLabel !== '' && <RowDivider label={dividerLabel} isEmphasized={startsUnread} />}
      <View role="article">
        <MessageHighlight sequenceNumber={message.sequenceNumber} />
        {message.systemEvent ? (
          <SystemMessage message={message} event={message.systemEvent} />
        ) : (
          <SwipeToReply row={row}>
            <MessageLayout row={row} />
          </SwipeToReply>
        )}
      </View>
    </>
  );
}, isEqual);
