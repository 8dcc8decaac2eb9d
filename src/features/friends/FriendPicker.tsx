import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { UserSummary } from '@/api/generated';
import { NoMatchesState } from '@/components/NoMatchesState';
import { SearchField } from '@/components/SearchField';
import { QueryContent } from '@/features/connection/QueryContent';
import { matchesUser } from '@/features/users/matchesUser';
import { spacing } from '@/theme/metrics';

import { useFriendshipsQuery } from './friendQueries';
import { NoFriendsState } from './NoFriendsState';

type FriendPickerProps = {
  header?: ReactElement;
  renderFriend: (friend: UserSummary) => ReactElement;
};

/** A searchable list of the user's friends. */
export function FriendPicker({ header, renderFriend }: FriendPickerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useFriendshipsQuery();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('conversations.searchFriends')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <QueryContent query={query}>
        {({ accepted }) => {
          if (accepted.length === 0) return <NoFriendsState />;
          const friends = accepted
            .map((friendship) => friendship.otherUser)
            .filter((friend) => matchesUser(friend, searchText));
          if (friends.length === 0) return <NoMatchesState />;
          return (
            <FlashList
              data={friends}
              keyExtractor={(friend) => friend.id}
              renderItem={({ item }) => renderFriend(item)}
              ListHeaderComponent={header}
              contentContainerStyle={{ paddingBottom: insets.bottom }}
              maintainVisibleContentPosition={{ disabled: true }}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
            />
          );
        }}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
