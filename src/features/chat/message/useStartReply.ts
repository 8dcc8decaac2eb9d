import { useAccount } from '@/account/Account';
import { confirmDiscard } from '@/components/confirmDiscard';
import { updateDraft } from '@/features/messages/drafts';

import { useChat } from '../ChatContext';
import { hasUnsavedText } from '../composer/messageEdit';
import type { ChatRow } from '../list/chatRows';

/** Returns the function that starts a reply to the row's message, or null if none is possible. */
export function useStartReply({ message, sendState }: ChatRow): (() => void) | null {
  const account = useAccount();
  const { scope, store } = useChat();
  if (sendState !== 'sent' || message.deletedAt || scope.composerDisabledReason) return null;
  return async () => {
    if (hasUnsavedText(store.getState().edit) && !(await confirmDiscard())) return;
    store.setState({ edit: null });
    updateDraft(account, scope.id, { replyTo: { id: message.id, authorId: message.authorId } });
  };
}
