import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount } from '@/account/Account';
import type { Community, Member } from '@/api/generated';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { InviteSheet } from '@/features/invites/InviteSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { navigateBack } from '@/lib/navigation';
import { spacing } from '@/theme/metrics';

import { useTransferOwnershipMutation } from '../communityMutations';
import { getMemberName } from '../members/memberDetails';
import { MemberRow } from '../members/MemberRow';
import { SearchableMemberList } from '../members/SearchableMemberList';
import { NoAccessScreen } from '../NoAccessScreen';

export function TransferOwnershipScreen({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const transferMutation = useTransferOwnershipMutation(community.id);
  const inviteSheet = useDisclosure();

  async function confirmTransfer(member: Member): Promise<void> {
    const names = { member: getMemberName(member), name: community.name };
    const isConfirmed = await confirmAction({
      title: t('communities.transfer.title', names),
      message: t('communities.transfer.message', names),
      confirmLabel: t('communities.transfer.confirm'),
    });
    if (!isConfirmed) return;
    transferMutation.mutate(member.user.id, {
      onSuccess: () => {
        showToast('success', t('communities.transfer.done', names));
        navigateBack();
      },
    });
  }

  if (community.ownerId !== userId && transferMutation.isIdle) return <NoAccessScreen />;
  return (
    <Screen>
      <ScreenHeader title={t('communities.transfer.action')} />
      <ConnectionBanner />
      {community.memberCount === 1 ? (
        <StateView
          icon={CrownIcon}
          title={t('communities.transfer.emptyTitle')}
          description={t('communities.transfer.emptyDescription')}
        >
          <Button label={t('invites.invitePeople')} onPress={inviteSheet.open} />
        </StateView>
      ) : (
        <>
          <Text variant="footnote" color="textMuted" style={styles.hint}>
            {t('communities.transfer.listHint')}
          </Text>
          <SearchableMemberList
            community={community}
            renderRow={(props) => (
              <MemberRow
                {...props}
                disabled={props.member.user.id === userId || transferMutation.isPending}
                onPress={() => confirmTransfer(props.member)}
              />
            )}
          />
        </>
      )}
      <InviteSheet community={community} isOpen={inviteSheet.isOpen} onClose={inviteSheet.close} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
