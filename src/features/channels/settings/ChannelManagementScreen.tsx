import { router } from 'expo-router';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Community } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { ItemCard } from '@/features/communities/settings/ItemCard';
import { DragHandle, SortableList } from '@/features/communities/settings/SortableList';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { useDisclosure } from '@/hooks/useDisclosure';
import { moveItem } from '@/lib/moveItem';
import { spacing } from '@/theme/metrics';

import {
  buildChannelRows,
  type ChannelListRow,
  extractChannels,
  listCategories,
  moveCategory,
} from '../channelCategories';
import { ChannelIcon } from '../ChannelIcon';
import { useReorderChannelsMutation } from '../channelMutations';
import { getChannelSettingsHref } from '../channelRoutes';
import { NoChannelsState } from '../list/NoChannelsState';
import { RenameCategorySheet } from './RenameCategorySheet';

export function ChannelManagementScreen({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const { channels } = community;
  const reorderMutation = useReorderChannelsMutation(community.id);
  const rows = buildChannelRows(channels);
  const categories = listCategories(channels);
  const renameSheet = useDisclosure();
  const [categoryToRename, setCategoryToRename] = useState('');

  function openRenameSheet(name: string): void {
    setCategoryToRename(name);
    renameSheet.open();
  }

  function moveRow(row: ChannelListRow, toIndex: number): void {
    reorderMutation.mutate(extractChannels(moveItem(rows, rows.indexOf(row), toIndex)));
  }

  function renderCategory(name: string): ReactElement {
    const moveBy = (offset: number): void =>
      reorderMutation.mutate(moveCategory(channels, name, offset));
    return (
      <View style={styles.category}>
        <SectionHeader title={name} style={styles.categoryName} />
        <IconButton
          icon={PencilSimpleIcon}
          label={t('channels.renameCategory', { name })}
          variant="subtle"
          circleSize={28}
          onPress={() => openRenameSheet(name)}
        />
        <IconButton
          icon={ArrowUpIcon}
          label={t('communities.reorder.up', { name })}
          variant="subtle"
          circleSize={28}
          isDisabled={name === categories[0]}
          onPress={() => moveBy(-1)}
        />
        <IconButton
          icon={ArrowDownIcon}
          label={t('communities.reorder.down', { name })}
          variant="subtle"
          circleSize={28}
          isDisabled={name === categories.at(-1)}
          onPress={() => moveBy(1)}
        />
      </View>
    );
  }

  function renderRow(row: ChannelListRow, index: number): ReactElement {
    if (row.type === 'category') return renderCategory(row.name);
    const { channel } = row;
    const canEdit = channel.permissions.includes('manage_channels');
    return (
      <ItemCard
        icon={<ChannelIcon channel={channel} />}
        name={channel.name}
        onEdit={canEdit ? () => router.push(getChannelSettingsHref(channel)) : undefined}
        dragHandle={
          canEdit && (
            <DragHandle
              itemName={channel.name}
              onMoveBy={(offset) => moveRow(row, index + offset)}
            />
          )
        }
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('channels.title')}
        actions={
          <IconButton
            icon={PlusIcon}
            label={t('channels.create')}
            color="primaryText"
            onPress={() => router.push(`/communities/${community.id}/settings/channels/new`)}
          />
        }
      />
      <ConnectionBanner />
      {channels.length === 0 ? (
        <NoChannelsState community={community} />
      ) : (
        <SortableList
          items={rows}
          getItemKey={(row) => row.key}
          renderItem={renderRow}
          onMove={moveRow}
          header={
            <Text variant="footnote" color="textMuted">
              {t('channels.reorderHint')}
            </Text>
          }
        />
      )}
      <RenameCategorySheet
        community={community}
        name={categoryToRename}
        isOpen={renameSheet.isOpen}
        onClose={renameSheet.close}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  category: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.xs },
  categoryName: { flex: 1, paddingTop: spacing.sm, paddingHorizontal: 14 },
});
