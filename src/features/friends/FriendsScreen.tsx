import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { TopTabs } from '@/components/TopTabs';
import { QueryContent } from '@/features/connection/QueryContent';
import { BlockedUserList } from '@/features/privacy/BlockedUserList';
import { PendingChangesBanner } from '@/features/privacy/PendingChangesBanner';

import { AddFriendButton } from './AddFriendButton';
import { FriendList } from './FriendList';
import { useFriendshipsQuery } from './friendQueries';
import { PendingRequestList } from './PendingRequestList';

export function FriendsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useFriendshipsQuery();
  const { tab = 'all' } = useLocalSearchParams<{ tab?: 'all' | 'pending' | 'blocked' }>();
  return (
    <Screen>
      <TabHeader title={t('friends.title')} action={<AddFriendButton isCompact />} />
      <TopTabs
        tabs={[
          { key: 'all', label: t('friends.all') },
          { key: 'pending', label: t('friends.pending'), badgeCount: query.data?.received.length },
          { key: 'blocked', label: t('privacy.blocked') },
        ]}
        selectedKey={tab}
        onSelect={(key) => router.setParams({ tab: key })}
      />
      <PendingChangesBanner />
      {tab === 'blocked' ? (
        <BlockedUserList />
      ) : (
        <QueryContent query={query}>
          {({ accepted, received, sent }) =>
            tab === 'all' ? (
              <FriendList friendships={accepted} />
            ) : (
              <PendingRequestList received={received} sent={sent} />
            )
          }
        </QueryContent>
      )}
    </Screen>
  );
}
