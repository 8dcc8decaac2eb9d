import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Community, Member } from '@/api/generated';
import { NoMatchesState } from '@/components/NoMatchesState';
import { SearchField } from '@/components/SearchField';
import { QueryContent } from '@/features/connection/QueryContent';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { spacing } from '@/theme/metrics';

import { useMemberListQuery } from '../memberQueries';
import { PagedMemberList } from './PagedMemberList';

/** The props of `MemberRow` that are the same in every searchable list. */
export type ListedMemberProps = { community: Community; member: Member; showsUsername: true };

type SearchableMemberListProps = {
  community: Community;
  /** Lists only the members who hold this role. */
  roleId?: string;
  /** Shown when the list is empty without a search. */
  emptyState?: ReactNode;
  renderRow: (props: ListedMemberProps) => ReactElement;
};

export function SearchableMemberList({
  community,
  roleId,
  emptyState,
  renderRow,
}: SearchableMemberListProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useMemberListQuery(community.id, { search, roleId });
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
              renderMember={(member) => renderRow({ community, member, showsUsername: true })}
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
