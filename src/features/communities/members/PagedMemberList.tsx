import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import type { Member } from '@/api/generated';
import { getPagingProps } from '@/components/getPagingProps';
import { SectionHeader } from '@/components/SectionHeader';

import type { MemberListData } from '../memberQueries';

type PagedMemberListProps = {
  query: UseInfiniteQueryResult<MemberListData>;
  /** A string is a section's title. */
  rows: (Member | string)[];
  renderMember: (member: Member) => ReactElement;
  bottomInset?: number;
};

/** Shows the loaded members, and loads the next page near the end of the list. */
export function PagedMemberList({
  query,
  rows,
  renderMember,
  bottomInset = 0,
}: PagedMemberListProps): ReactNode {
  return (
    <FlashList
      data={rows}
      getItemType={(row) => typeof row}
      keyExtractor={(row, index) => (typeof row === 'string' ? `section-${index}` : row.user.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? <SectionHeader title={item} /> : renderMember(item)
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: bottomInset }}
      {...getPagingProps(query)}
    />
  );
}
