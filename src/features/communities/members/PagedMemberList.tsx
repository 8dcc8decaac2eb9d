import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Member } from '@/api/generated';
import { InlineError } from '@/components/InlineError';
import { SectionHeader } from '@/components/SectionHeader';
import { Spinner } from '@/components/Spinner';
import { TextButton } from '@/components/TextButton';
import { spacing } from '@/theme/metrics';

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
  const { t } = useTranslation();
  const hasFailed = query.isFetchNextPageError && !query.isFetching;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={rows}
      getItemType={(row) => typeof row}
      keyExtractor={(row, index) => (typeof row === 'string' ? `section-${index}` : row.user.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? <SectionHeader title={item} /> : renderMember(item)
      }
      onEndReached={loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListFooterComponent={
        <View style={[styles.footer, { marginBottom: bottomInset }]}>
          {query.isFetchingNextPage && <Spinner />}
          {hasFailed && <InlineError message={t('communities.members.loadMoreFailed')} />}
          {hasFailed && <TextButton label={t('common.retry')} onPress={loadNextPage} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
