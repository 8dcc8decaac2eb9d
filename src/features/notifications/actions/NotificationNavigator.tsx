import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { type Account, useAccount } from '@/account/Account';
import { acceptCall, useActiveCall } from '@/features/calls/activeCall';
import { getChannelHref } from '@/features/channels/channelRoutes';
import { selectCommunity } from '@/features/communities/communitySelection';
import { getConversationHref } from '@/features/conversations/conversationRoutes';
import type { NotificationAction, NotificationTarget } from '@/services/Notifier';

import { pendingActionStore } from './handleNotificationAction';

/** Rendered after the account's stack. Opens what a tapped notification is about. */
export function NotificationNavigator(): null {
  const account = useAccount();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const { action } = useStore(pendingActionStore);

  useEffect(() => {
    if (action?.target.accountId !== account.id) return;
    pendingActionStore.setState({ action: null });
    dismissSheets();
    void performAction(account, action);
  }, [account, action, dismissSheets]);

  return null;
}

async function performAction(
  account: Account,
  { type, target }: NotificationAction,
): Promise<void> {
  if (type === 'accept') {
    await account.connection.waitForConnection();
    // On a cold start, Android reports the press both as an event and as the launch reason.
    const joinedCallId = useActiveCall.getState().session?.store.getState().call.id;
    if (joinedCallId === target.subjectId) return;
    return acceptCall(account, target.subjectId, target.callKind ?? 'voice');
  }
  if (target.kind === 'messages') selectCommunity(account, target.communityId);
  const href = getTargetHref(target);
  if (href) router.navigate(href);
}

function getTargetHref({
  kind,
  subjectId,
  communityId,
  sequenceNumber,
}: NotificationTarget): Href | null {
  switch (kind) {
    case 'messages':
      return communityId
        ? getChannelHref(communityId, subjectId, sequenceNumber)
        : getConversationHref(subjectId, sequenceNumber);
    case 'friend_request':
      return '/friends?tab=pending';
    case 'report':
      return communityId ? `/communities/${communityId}/settings/reports` : '/settings/reports';
    case 'call':
      // The incoming call screen covers whichever screen is open.
      return null;
  }
}
