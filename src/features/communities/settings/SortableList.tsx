import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/Icon';
import { getAccessibilityActionProps } from '@/lib/accessibilityActions';
import { playHaptic } from '@/lib/haptics';
import { sizes, spacing } from '@/theme/metrics';

const ROW_GAP = 6;

type SortableListProps<Item> = {
  items: Item[];
  getItemKey: (item: Item) => string;
  /** An item is dragged by the `DragHandle` that it renders. */
  renderItem: (item: Item, index: number) => ReactElement;
  onMove: (item: Item, toIndex: number) => void;
  header?: ReactNode;
  footer?: ReactNode;
};

/** A screen's scrolling list whose items are reordered by dragging. */
export function SortableList<Item>({
  items,
  getItemKey,
  renderItem,
  onMove,
  header,
  footer,
}: SortableListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}
    >
      {header}
      <Sortable.Grid
        data={items}
        keyExtractor={getItemKey}
        renderItem={({ item, index }) => renderItem(item, index)}
        onDragStart={() => playHaptic()}
        onDragEnd={({ fromIndex, toIndex }) => {
          const item = items[fromIndex];
          if (item && toIndex !== fromIndex) onMove(item, toIndex);
        }}
        scrollableRef={scrollViewRef}
        customHandle
        dragActivationDelay={0}
        // By default, moving 5 points before the first frame cancels the drag.
        dragActivationFailOffset={sizes.touchTarget}
        enableActiveItemSnap={false}
        overDrag="vertical"
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        rowGap={ROW_GAP}
      />
      {footer}
    </Animated.ScrollView>
  );
}

type DragHandleProps = {
  itemName: string;
  /** Lets a screen reader move the item by one row without dragging. */
  onMoveBy: (offset: number) => void;
};

export function DragHandle({ itemName, onMoveBy }: DragHandleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sortable.Handle>
      <View
        accessible
        role="img"
        aria-label={t('communities.reorder.handle', { name: itemName })}
        {...getAccessibilityActionProps([
          { label: t('communities.reorder.up', { name: itemName }), onSelect: () => onMoveBy(-1) },
          { label: t('communities.reorder.down', { name: itemName }), onSelect: () => onMoveBy(1) },
        ])}
        style={styles.handle}
      >
        <Icon icon={DotsSixVerticalIcon} color="textMuted" weight="bold" />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  content: { gap: ROW_GAP, padding: spacing.lg },
  handle: {
    width: sizes.control,
    height: sizes.settingsRow,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
