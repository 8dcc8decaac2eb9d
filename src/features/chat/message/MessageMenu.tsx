import type { ReactElement, ReactNode } from 'react';

import { LongPressMenu } from '@/components/LongPressMenu';

import type { ChatRow } from '../list/chatRows';
import { useMessageActions } from './useMessageActions';

type MessageMenuProps = { row: ChatRow; children: ReactElement };

export function MessageMenu({ row, children }: MessageMenuProps): ReactNode {
  const actions = useMessageActions(row);
  return <LongPressMenu actions={actions}>{children}</LongPressMenu>;
}
