import { xor } from 'es-toolkit/array';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { SelectionMark } from '@/components/SelectionMark';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { FriendPicker } from '@/features/friends/FriendPicker';
import { UserRow } from '@/features/users/UserRow';
import { spacing } from '@/theme/metrics';

import { MAX_GROUP_SIZE } from './groupMutations';

type MemberSelectionScreenProps = {
  title: string;
  /** Those already in the group, including the user. */
  memberIds: string[];
  minimumCount: number;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: (userIds: string[]) => void;
};

export function MemberSelectionScreen({
  title,
  memberIds,
  minimumCount,
  submitLabel,
  isSubmitting,
  onSubmit,
}: MemberSelectionScreenProps): ReactNode {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const maximum = MAX_GROUP_SIZE - memberIds.length;
  const hasTooFew = selectedIds.length < minimumCount;
  const instruction =
    hasTooFew && maximum > minimumCount
      ? t('groups.pickRange', { minimum: minimumCount, maximum })
      : t('groups.selectedCount', { count: selectedIds.length, maximum });
  return (
    <Screen>
      <ScreenHeader
        title={title}
        actions={
          <Button
            label={submitLabel}
            isCompact
            isDisabled={hasTooFew}
            isLoading={isSubmitting}
            onPress={() => onSubmit(selectedIds)}
            style={styles.submitButton}
          />
        }
      />
      <ConnectionBanner />
      <FriendPicker
        header={<SectionHeader title={instruction} style={styles.instruction} />}
        renderFriend={(friend) => {
          const isMember = memberIds.includes(friend.id);
          const isSelected = isMember || selectedIds.includes(friend.id);
          return (
            <UserRow
              user={friend}
              detail={isMember ? t('groups.alreadyMember') : undefined}
              role="checkbox"
              aria-checked={isSelected}
              disabled={isMember || (!isSelected && selectedIds.length >= maximum)}
              trailing={<SelectionMark isSelected={isSelected} />}
              onPress={() => setSelectedIds(xor(selectedIds, [friend.id]))}
            />
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginRight: spacing.md },
  instruction: { paddingTop: spacing.sm },
});
