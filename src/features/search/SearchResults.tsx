import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { getPagingProps } from '@/components/getPagingProps';
import { SectionHeader } from '@/components/SectionHeader';
import { StateView } from '@/components/StateView';
import { QueryContent } from '@/features/connection/QueryContent';
import { MessageResultList } from '@/features/message-results/MessageResultList';
import { MessageResultRow } from '@/features/message-results/MessageResultRow';
import { useUnblockedResults } from '@/features/message-results/messageResults';

import { type SearchCriteria, type SearchTarget, useMessageSearchQuery } from './searchQueries';

type SearchResultsProps = {
  target: SearchTarget;
  criteria: SearchCriteria;
  nameMatches: ReactNode;
  /** Undefined when no filter is set. */
  onClearFilters: (() => void) | undefined;
};

export function SearchResults(props: SearchResultsProps): ReactNode {
  const { target, criteria, nameMatches, onClearFilters } = props;
  const { t } = useTranslation();
  const query = useMessageSearchQuery(target, criteria);
  const results = useUnblockedResults(query.data);
  const emptyState = (
    <StateView
      icon={MagnifyingGlassIcon}
      title={t('search.emptyTitle')}
      description={t(
        onClearFilters ? 'search.emptyFilteredDescription' : 'search.emptyDescription',
      )}
    >
      {onClearFilters && (
        <Button label={t('search.clearFilters')} variant="soft" onPress={onClearFilters} />
      )}
    </StateView>
  );
  return (
    <MessageResultList
      // Each search starts at the top of the list.
      key={JSON.stringify(criteria)}
      data={results}
      renderItem={({ item }) => <MessageResultRow {...item} showsScope={!target.scopeId} />}
      ListHeaderComponent={
        <>
          {nameMatches}
          <SectionHeader title={t('search.sections.messages')} />
        </>
      }
      ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      {...getPagingProps(query)}
    />
  );
}
