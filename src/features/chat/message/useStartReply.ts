import { useAccount } from '@/account/Account';
import { updateDraft } from '@/features/messages/drafts';
import { createReplyPreview } from '@/features/messages/messageWindow';

import { useChat } from '../ChatContext';
import type { ChatRow } from '../list/chatRows';

/** Returns the function that starts a reply to the row's message, or null if none is possible. */
export function useStartReply({ message, sendState }: ChatRow): (() => void) | null {
  const account = useAccount();
  const { scope, store } = useChat();
  if (sendState !== 'sent' || message.deletedAt || scope.composerDisabledReason) return null;
  return () => {
    store.setState({ edit: null });
    updateDraft(account, scope.id, { replyTo: createReplyPreview(message) });
  };
}
