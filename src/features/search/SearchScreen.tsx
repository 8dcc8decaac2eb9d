import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { StateView } from '@/components/StateView';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { spacing } from '@/theme/metrics';

import { SearchFilterBar, type SearchFilters } from './SearchFilterBar';
import { MAX_SEARCH_LENGTH, type SearchTarget } from './searchQueries';
import { SearchResults } from './SearchResults';

type SearchScreenProps = {
  target: SearchTarget;
  /** Undefined while it loads. */
  targetName: string | undefined;
  /** Shown until there is something to search for. */
  introduction: string;
  /** Renders the people, groups or channels whose names match, above the messages. */
  renderNameMatches: (text: string) => ReactNode;
};

export function SearchScreen(props: SearchScreenProps): ReactNode {
  const { target, targetName, introduction, renderNameMatches } = props;
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const text = useDebouncedValue(typedText.trim());
  const { author, attachmentKind } = filters;
  const hasFilters = author !== undefined || attachmentKind !== undefined;
  return (
    <Screen>
      <ScreenHeader
        title={
          <View style={styles.field}>
            <SearchField
              label={targetName ? t('search.placeholder', { name: targetName }) : t('search.title')}
              value={typedText}
              onChangeText={setTypedText}
              maxLength={MAX_SEARCH_LENGTH}
              autoFocus
            />
          </View>
        }
      />
      <ConnectionBanner />
      <SearchFilterBar target={target} filters={filters} onChange={setFilters} />
      {text !== '' || hasFilters ? (
        <SearchResults
          target={target}
          criteria={{ text, authorId: author?.id, attachmentKind }}
          nameMatches={!hasFilters && renderNameMatches(text)}
          onClearFilters={hasFilters ? () => setFilters({}) : undefined}
        />
      ) : (
        // At the top of the screen, where the keyboard does not cover it.
        <View style={styles.introduction}>
          <StateView
            icon={MagnifyingGlassIcon}
            title={t('search.introduction.title')}
            description={introduction}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingRight: spacing.md },
  introduction: { paddingTop: spacing.xxxl },
});
