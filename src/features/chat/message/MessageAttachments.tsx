import type { ReactNode } from 'react';

import { useAccount } from '@/account/Account';
import { AttachmentGroup } from '@/features/attachments/display/AttachmentGroup';
import { UploadProgress } from '@/features/attachments/display/UploadProgress';
import { confirmUnsentMessageDeletion } from '@/features/messages/confirmUnsentMessageDeletion';
import { getOutbox } from '@/features/messages/outbox';

import type { ChatRow } from '../list/chatRows';
import { useMessageActions } from './useMessageActions';

type MessageAttachmentsProps = { row: ChatRow; isOutgoing?: boolean };

/** It has its own long-press menu, so it goes beside `MessageMenu`, never inside it. */
export function MessageAttachments({
  row,
  isOutgoing = false,
}: MessageAttachmentsProps): ReactNode {
  const account = useAccount();
  const messageActions = useMessageActions(row);
  const { id, scopeId, attachments, deletedAt } = row.message;
  if (attachments.length === 0 || deletedAt) return null;

  async function confirmCancellation(): Promise<void> {
    if (await confirmUnsentMessageDeletion()) getOutbox(account).remove(id);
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
