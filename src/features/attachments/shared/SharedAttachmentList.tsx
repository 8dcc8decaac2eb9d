import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { chunk } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Attachment, SharedAttachment } from '@/api/generated';
import { getPagingProps } from '@/components/getPagingProps';
import { Text } from '@/components/Text';
import { UserName } from '@/features/users/UserName';
import { formatDay } from '@/i18n/formatters';
import { spacing } from '@/theme/metrics';

import { FileCard } from '../display/FileCard';
import { getRowTileSize, TILE_GAP } from '../display/mediaLayout';
import { MediaTile } from '../display/MediaTile';
import { useAttachmentMenu } from '../display/useAttachmentMenu';
import { VoiceMessage } from '../display/VoiceMessage';

export const COLUMN_COUNT = 3;

type SharedAttachmentListProps = {
  scopeId: string;
  isGrid: boolean;
  pages: SharedAttachment[][];
  query: UseInfiniteQueryResult;
};

export function SharedAttachmentList({
  scopeId,
  isGrid,
  pages,
  query,
}: SharedAttachmentListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const tileSize = getRowTileSize(COLUMN_COUNT, useWindowDimensions().width);
  const menu = useAttachmentMenu(scopeId);
  const rows = pages.flatMap((page) => {
    const gallery = page.map(({ attachment }) => attachment);
    return chunk(page, isGrid ? COLUMN_COUNT : 1).map((items) => ({ items, gallery }));
  });

  function renderItem(
    { attachment, authorId, createdAt }: SharedAttachment,
    gallery: Attachment[],
  ): ReactNode {
    const viewProps = { scopeId, attachment, onLongPress: () => menu.open(attachment) };
    if (isGrid)
      return <MediaTile key={attachment.id} {...viewProps} gallery={gallery} size={tileSize} />;
    return (
      <View key={attachment.id} style={styles.listItem}>
        <View style={styles.byline}>
          <Text variant="footnote" font="semibold" numberOfLines={1} style={styles.author}>
            <UserName userId={authorId} />
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDay(createdAt)}
          </Text>
        </View>
        {attachment.kind === 'voice' ? (
          <VoiceMessage {...viewProps} />
        ) : (
          <FileCard {...viewProps} />
        )}
      </View>
    );
  }

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={({ items }) => items.map(({ attachment }) => attachment.id).join()}
        renderItem={({ item: { items, gallery } }) => (
          <View style={styles.row}>{items.map((item) => renderItem(item, gallery))}</View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        {...getPagingProps(query)}
      />
      {menu.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, paddingTop: TILE_GAP },
  listItem: { flex: 1, gap: 6, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  byline: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  author: { flexShrink: 1 },
});
