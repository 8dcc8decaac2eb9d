import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/account/Account';
import type { CommunitySummary, UserSummary } from '@/api/generated';
import { Button } from '@/components/Button';
import { NoMatchesState } from '@/components/NoMatchesState';
import { SearchField } from '@/components/SearchField';
import { SelectionMark } from '@/components/SelectionMark';
import { SheetBottomSpacer, type SheetControlProps, SheetFrame } from '@/components/Sheet';
import { StateView } from '@/components/StateView';
import { Text } from '@/components/Text';
import { type MemberListData, useMemberListQuery } from '@/features/communities/memberQueries';
import { QueryContent } from '@/features/connection/QueryContent';
import { UserRow } from '@/features/users/UserRow';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { spacing } from '@/theme/metrics';

export type OwnerChoiceProps = {
  community: CommunitySummary;
  /** Null when the community is to be deleted, and undefined before the user has chosen. */
  newOwner: UserSummary | null | undefined;
  onChoose: (newOwner: UserSummary | null) => void;
};

export function NewOwnerSheet({
  isOpen,
  onClose,
  ...props
}: SheetControlProps & OwnerChoiceProps): ReactNode {
  return (
    <SheetFrame isOpen={isOpen} onClose={onClose} height="85%">
      <NewOwnerPicker {...props} />
    </SheetFrame>
  );
}

function NewOwnerPicker({ community, newOwner, onChoose }: OwnerChoiceProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'accountSettings.deletion' });
  const [search, setSearch] = useState('');
  const { userId } = useAccount();
  const query = useMemberListQuery(community.id, { search: useDebouncedValue(search.trim()) });
  const title = t('newOwnerTitle', { name: community.name });

  function renderCandidates({ members }: MemberListData): ReactNode {
    const users = members.map(({ user }) => user).filter(({ id }) => id !== userId);
    if (users.length === 0 && search) return <NoMatchesState />;
    if (users.length === 0) {
      return (
        <StateView
          icon={UserIcon}
          title={t('noMembersTitle')}
          description={t('noMembersDescription')}
        />
      );
    }
    return users.map((user) => (
      <UserRow
        key={user.id}
        user={user}
        role="radio"
        aria-checked={user.id === newOwner?.id}
        trailing={<SelectionMark isSelected={user.id === newOwner?.id} />}
        onPress={() => onChoose(user)}
      />
    ));
  }

  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View role="dialog" aria-label={title} aria-modal>
        <View style={styles.header}>
          <Text role="heading" variant="headline" isCentered>
            {title}
          </Text>
          <Button
            label={t('deleteCommunity')}
            icon={TrashIcon}
            variant="dangerSoft"
            onPress={() => onChoose(null)}
          />
          <SearchField label={t('searchMembers')} value={search} onChangeText={setSearch} />
        </View>
        <QueryContent query={query}>{renderCandidates}</QueryContent>
      </View>
      <SheetBottomSpacer />
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
