import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { SectionHeader } from './SectionHeader';

type SectionedListProps<Item> = {
  /** A section without items is left out. */
  sections: { title: string; items: Item[] }[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
};

export function SectionedList<Item extends object>({
  sections,
  getItemKey,
  renderItem,
}: SectionedListProps<Item>): ReactNode {
  const rows = sections.flatMap(({ title, items }) => (items.length > 0 ? [title, ...items] : []));
  return (
    <FlashList
      data={rows}
      getItemType={(row) => typeof row}
      keyExtractor={(row) => (typeof row === 'string' ? row : getItemKey(row))}
      renderItem={({ item }) =>
        typeof item === 'string' ? <SectionHeader title={item} /> : renderItem(item)
      }
      // By default FlashList scrolls to keep its rows still, which hides a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
