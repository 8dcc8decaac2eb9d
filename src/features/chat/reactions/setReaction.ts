import type { Account } from '@/account/Account';
import { enqueueMessageChange } from '@/features/messages/messageChanges';
import { playHaptic } from '@/lib/haptics';

export function setReaction(
  account: Account,
  messageId: string,
  emoji: string,
  isActive: boolean,
): void {
  playHaptic();
  enqueueMessageChange(account, messageId, { type: 'reaction', emoji, isActive });
}
