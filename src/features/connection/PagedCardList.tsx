import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPagingProps } from '@/components/getPagingProps';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { radius, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { QueryContent } from './QueryContent';

type PagedCardListProps<Item> = {
  query: PagedQuery<Item>;
  getItemKey: (item: Item) => string;
  /** Returns the content of the item's card. */
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactNode;
};

/** A paged query as a list of cards, with its loading, empty and error states. */
export function PagedCardList<Item>({
  query,
  getItemKey,
  renderItem,
  emptyState,
}: PagedCardListProps<Item>): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  return (
    <QueryContent query={query} skeleton={<CardListSkeleton />}>
      {({ items }) =>
        items.length === 0 ? (
          emptyState
        ) : (
          <FlashList
            data={items}
            keyExtractor={getItemKey}
            renderItem={({ item }) => (
              // The key stops a recycled cell from keeping another item's mutation state.
              <View key={getItemKey(item)} style={styles.card}>
                {renderItem(item)}
              </View>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ padding: spacing.lg, paddingBottom: insets.bottom }}
            {...getPagingProps(query)}
          />
        )
      }
    </QueryContent>
  );
}

export function CardListSkeleton(): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <Skeleton style={styles.skeleton}>
      {[1, 0.75, 0.5, 0.25].map((opacity) => (
        <View key={opacity} style={[styles.card, styles.skeletonCard, { opacity }]}>
          <SkeletonBlock width={sizes.messageAvatar} height={sizes.messageAvatar} />
          <View style={styles.skeletonLines}>
            <SkeletonBlock width="40%" height={12} />
            <SkeletonBlock width="85%" height={12} />
            <SkeletonBlock width="60%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: 14,
    borderRadius: radius.lg,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceCard,
  },
  skeleton: { padding: spacing.lg },
  skeletonCard: { flexDirection: 'row' },
  skeletonLines: { flex: 1, gap: spacing.sm },
}));
