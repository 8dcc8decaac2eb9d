import { Fragment, type ReactNode } from 'react';

import { SectionHeader } from '@/components/SectionHeader';

const MAX_ROW_COUNT = 5;

type NameMatchSectionProps<Item> = {
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactNode;
};

/** The first few people, groups or channels that match. Nothing when there are none. */
export function NameMatchSection<Item extends { id: string }>({
  title,
  items,
  renderItem,
}: NameMatchSectionProps<Item>): ReactNode {
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {items.slice(0, MAX_ROW_COUNT).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
    </>
  );
}
