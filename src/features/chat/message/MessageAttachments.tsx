import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import { confirmAction } from '@/components/confirmAction';
import { AttachmentGroup } from '@/features/attachments/display/AttachmentGroup';
import { UploadProgress } from '@/features/attachments/display/UploadProgress';
import { getOutbox } from '@/features/messages/outbox';

import type { ChatRow } from '../list/chatRows';
import { useMessageActions } from './useMessageActions';

type MessageAttachmentsProps = { row: ChatRow; isOutgoing?: boolean };

/** It has its own long-press menu, so it goes beside `MessageMenu`, never inside it. */
export function MessageAttachments({
  row,
  isOutgoing = false,
}: MessageAttachmentsProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const messageActions = useMessageActions(row);
  const { id, scopeId, attachments, deletedAt } = row.message;
  if (attachments.length === 0 || deletedAt) return null;

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('chat.discardTitle'),
      message: t('chat.discardMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) getOutbox(account).remove(id);
  }

  return (
    <AttachmentGroup
      scopeId={scopeId}
      attachments={attachments}
      messageActions={messageActions}
      isOutgoing={isOutgoing}
      footer={
        row.sendState === 'pending' && (
          <UploadProgress attachments={attachments} onCancel={confirmCancellation} />
        )
      }
    />
  );
}
