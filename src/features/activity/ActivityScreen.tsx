import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import { Button } from '@/components/Button';
import { getPagingProps } from '@/components/getPagingProps';
import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';
import { TabHeader } from '@/components/TabHeader';
import { TopTabs } from '@/components/TopTabs';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { QueryContent } from '@/features/connection/QueryContent';
import { MessageResultList } from '@/features/message-results/MessageResultList';
import { useUnblockedResults } from '@/features/message-results/messageResults';
import { markActivityRead, useUnreadActivityCount } from '@/features/sync/readState';

import { type ActivityFilter, useActivityQuery } from './activityQueries';
import { ActivityRow } from './ActivityRow';

const FILTERS: ActivityFilter[] = ['all', 'mention', 'reply', 'missed_call'];

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ActivityFilter>('all');
  return (
    <Screen>
      <TabHeader title={t('activity.title')} action={<MarkAllReadButton />} />
      <TopTabs
        tabs={FILTERS.map((key) => ({ key, label: t(`activity.filters.${key}`) }))}
        selectedKey={filter}
        onSelect={setFilter}
      />
      <ConnectionBanner />
      <ActivityList key={filter} filter={filter} />
    </Screen>
  );
}

function MarkAllReadButton(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const unreadCount = useUnreadActivityCount();
  if (unreadCount === 0) return null;
  return (
    <Button
      label={t('activity.markAllRead')}
      icon={ChecksIcon}
      variant="soft"
      isCompact
      onPress={() => markActivityRead(account)}
    />
  );
}

function ActivityList({ filter }: { filter: ActivityFilter }): ReactNode {
  const query = useActivityQuery(filter);
  const items = useUnblockedResults(query.data);
  if (items.length === 0) {
    return <QueryContent query={query}>{() => <NoActivityState filter={filter} />}</QueryContent>;
  }
  return (
    <MessageResultList
      data={items}
      renderItem={({ item }) => <ActivityRow {...item} />}
      {...getPagingProps(query)}
    />
  );
}

function NoActivityState({ filter }: { filter: ActivityFilter }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      icon={BellIcon}
      title={t(`activity.emptyTitles.${filter}`)}
      description={t('activity.emptyDescription')}
    >
      <Button label={t('activity.openChats')} variant="soft" onPress={() => router.navigate('/')} />
    </StateView>
  );
}
