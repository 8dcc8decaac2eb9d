import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '@/account/Account';
import { getSequenceRange, type MessageWindow } from '@/features/messages/messageWindow';
import { markScopeRead } from '@/features/sync/readState';
import { useIsAppInForeground } from '@/lib/deviceState';

import { useChat } from '../ChatContext';

/** Marks the scope as read while its newest message is in front of the user. */
export function useMarkRead(window: MessageWindow, isAtLatest: boolean): void {
  const account = useAccount();
  const scopeId = useChat().scope.id;
  const isFocused = useIsFocused();
  const isInForeground = useIsAppInForeground();
  const isReading = isAtLatest && isFocused && isInForeground;
  const { revision } = window;
  // A message above the window's revision follows a gap that the user has not seen yet.
  const sequenceNumber = Math.min(getSequenceRange(window).newest, revision);

  useEffect(() => {
    if (isReading) markScopeRead(account, { scopeId, sequenceNumber, revision });
  }, [account, isReading, scopeId, sequenceNumber, revision]);
}
