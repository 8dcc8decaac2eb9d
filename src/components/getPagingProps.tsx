import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/getErrorMessage';
import { spacing } from '@/theme/metrics';

import { InlineError } from './InlineError';
import { Spinner } from './Spinner';
import { TextButton } from './TextButton';

type PagingProps = { onEndReached: () => void; ListFooterComponent: ReactElement };

/** The props that make a list load the next page of `query`, with a spinner and Retry. */
export function getPagingProps(query: UseInfiniteQueryResult): PagingProps {
  const hasFailed = query.isFetchNextPageError && !query.isFetching;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return {
    onEndReached: loadNextPage,
    ListFooterComponent: (
      <View style={styles.footer}>
        {query.isFetchingNextPage && <Spinner />}
        {hasFailed && <InlineError message={getErrorMessage(query.error)} />}
        {hasFailed && <TextButton label={t('common.retry')} onPress={loadNextPage} />}
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
