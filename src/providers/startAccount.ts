import type { Account } from '@/account/Account';
import { startQueryPersistence } from '@/account/queryPersistence';
import { startConnection } from '@/account/startConnection';
import { subscribeToActivityEvents } from '@/features/activity/activityQueries';
import { startCalls } from '@/features/calls/activeCall';
import { subscribeToCommunityEvents } from '@/features/communities/communityEvents';
import { subscribeToConversationEvents } from '@/features/conversations/conversationEvents';
import { subscribeToFriendEvents } from '@/features/friends/friendQueries';
import { getMessageChangeQueue } from '@/features/messages/messageChanges';
import { subscribeToMessageEvents } from '@/features/messages/messageEvents';
import { startOutbox } from '@/features/messages/outbox';
import { subscribeToTypingEvents } from '@/features/messages/typing';
import { subscribeToModerationEvents } from '@/features/moderation/moderationQueries';
import {
  getNotificationSettingQueue,
  startNotificationSettingUpdates,
} from '@/features/notifications/mutes/notificationSettings';
import { subscribeToPinEvents } from '@/features/pins/pinQueries';
import { getBlockQueue } from '@/features/privacy/blocks';
import {
  getPrivacyChangeQueue,
  startPrivacySettingsUpdates,
} from '@/features/privacy/privacySettings';
import { subscribeToProfileEvents } from '@/features/profile/profileEvents';
import { startReportOutbox } from '@/features/reports/reportOutbox';
import { subscribeToReportEvents } from '@/features/reports/reportQueries';
import { subscribeToSearchEvents } from '@/features/search/searchQueries';
import { getReadMarkQueue } from '@/features/sync/readState';
import { startSync } from '@/features/sync/startSync';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';
import { subscribeToNetworkChanges } from '@/realtime/subscribeToNetworkChanges';

/** Starts everything that runs for the active account outside React. */
export function startAccount(account: Account): Unsubscribe {
  return combineSubscriptions(
    startSync(account),
    startCalls(account),
    startPrivacySettingsUpdates(account),
    startNotificationSettingUpdates(account),

    subscribeToActivityEvents(account),
    subscribeToCommunityEvents(account),
    subscribeToConversationEvents(account),
    subscribeToFriendEvents(account),
    subscribeToMessageEvents(account),
    subscribeToPinEvents(account),
    subscribeToProfileEvents(account),
    subscribeToModerationEvents(account),
    subscribeToReportEvents(account),
    subscribeToSearchEvents(account),
    subscribeToTypingEvents(account),

    startAccountWrites(account),
    startConnection(account),
  );
}

/** The part that also runs for an inactive account, which connects only while it has writes. */
export function startAccountWrites(account: Account): Unsubscribe {
  return combineSubscriptions(
    startQueryPersistence(account),
    subscribeToNetworkChanges(account.connection),

    startOutbox(account),
    getMessageChangeQueue(account).start(),
    getReadMarkQueue(account).start(),
    startReportOutbox(account),
    getBlockQueue(account).start(),
    getPrivacyChangeQueue(account).start(),
    getNotificationSettingQueue(account).start(),
  );
}
