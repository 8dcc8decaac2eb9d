import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Channel, Community } from '@/api/generated';
import { useSyncSelector } from '@/features/sync/syncQueries';
import { spacing } from '@/theme/metrics';

import { buildChannelRows, type ChannelListRow } from '../channelCategories';
import { CategoryRow } from './CategoryRow';
import { NoChannelsState } from './NoChannelsState';
import { TextChannelRow } from './TextChannelRow';
import { useCollapsedCategories } from './useCollapsedCategories';
import { VoiceChannelRow } from './VoiceChannelRow';

export function ChannelList({ community }: { community: Community }): ReactNode {
  const { collapsedNames, toggleCategory } = useCollapsedCategories(community.id);
  const unreadIds = useSyncSelector(({ scopes }) =>
    community.channels.map(({ id }) => id).filter((id) => scopes[id]?.unreadCount),
  );

  // A collapsed category still shows its unread channels.
  function isShown({ id, category }: Channel): boolean {
    return (
      category === null || !collapsedNames.includes(category) || Boolean(unreadIds?.includes(id))
    );
  }

  function renderRow(row: ChannelListRow): ReactElement {
    if (row.type === 'category') {
      return (
        <CategoryRow
          name={row.name}
          isCollapsed={collapsedNames.includes(row.name)}
          onToggle={() => toggleCategory(row.name)}
        />
      );
    }
    return row.channel.kind === 'text' ? (
      <TextChannelRow channel={row.channel} />
    ) : (
      <VoiceChannelRow channel={row.channel} />
    );
  }

  if (community.channels.length === 0) return <NoChannelsState community={community} />;
  return (
    <FlashList
      data={buildChannelRows(community.channels).filter(
        (row) => row.type === 'category' || isShown(row.channel),
      )}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.type === 'channel' ? row.channel.kind : row.type)}
      renderItem={({ item }) => renderRow(item)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
