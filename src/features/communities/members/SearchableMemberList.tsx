import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Member } from '@/api/generated';
import { NoMatchesState } from '@/components/NoMatchesState';
import { SearchField } from '@/components/SearchField';
import { QueryContent } from '@/features/connection/QueryContent';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { spacing } from '@/theme/metrics';

import { useMemberListQuery } from '../memberQueries';
import { PagedMemberList } from './PagedMemberList';

type SearchableMemberListProps = {
  communityId: string;
  /** Lists only the members who hold this role. */
  roleId?: string;
  /** Shown when the list is empty without a search. */
  emptyState?: ReactNode;
  renderMember: (member: Member) => ReactElement;
};

export function SearchableMemberList({
  communityId,
  roleId,
  emptyState,
  renderMember,
}: SearchableMemberListProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useMemberListQuery(communityId, { search, roleId });
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('communities.members.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <QueryContent query={query}>
        {({ members }) => {
          if (members.length === 0) return search ? <NoMatchesState /> : emptyState;
          return (
            <PagedMemberList
              query={query}
              rows={members}
              renderMember={renderMember}
              bottomInset={insets.bottom}
            />
          );
        }}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
