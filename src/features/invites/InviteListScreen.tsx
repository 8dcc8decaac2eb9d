import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { LinkIcon } from 'phosphor-react-native/src/icons/Link';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Community, Invite } from '@/api/generated';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { IconButton } from '@/components/IconButton';
import { IconLabel } from '@/components/IconLabel';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { Text } from '@/components/Text';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { PagedCardList } from '@/features/connection/PagedCardList';
import { ProfileLink } from '@/features/users/ProfileLink';
import { UserAvatar } from '@/features/users/UserAvatar';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDate, formatTime } from '@/i18n/formatters';
import { sizes, spacing } from '@/theme/metrics';

import { useInviteListQuery, useRevokeInviteMutation } from './inviteQueries';
import { copyInviteLink } from './inviteSharing';
import { InviteSheet } from './InviteSheet';

export function InviteListScreen({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const query = useInviteListQuery(community.id);
  const sheet = useDisclosure();
  const canCreate = community.permissions.includes('create_invite');
  const buttonProps = { label: t('invites.invitePeople'), onPress: sheet.open };
  return (
    <Screen>
      <ScreenHeader
        title={t('invites.title')}
        actions={canCreate && <IconButton icon={PlusIcon} color="primaryText" {...buttonProps} />}
      />
      <ConnectionBanner />
      <PagedCardList
        query={query}
        getItemKey={(invite) => invite.id}
        renderItem={(invite) => <InviteItem invite={invite} />}
        emptyState={
          <StateView
            icon={LinkIcon}
            title={t('invites.emptyTitle')}
            description={t('invites.emptyDescription')}
          >
            {canCreate && <Button {...buttonProps} />}
          </StateView>
        }
      />
      <InviteSheet community={community} isOpen={sheet.isOpen} onClose={sheet.close} />
    </Screen>
  );
}

function InviteItem({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const revokeMutation = useRevokeInviteMutation(invite);
  const { code, creator, expiresAt, maxUses, uses } = invite;

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('invites.revokeTitle', { code }),
      message: t('invites.revokeMessage'),
      confirmLabel: t('invites.revoke'),
    });
    if (isConfirmed) revokeMutation.mutate();
  }

  return (
    <>
      <View style={styles.row}>
        <ProfileLink userId={creator.id}>
          <UserAvatar user={creator} size={sizes.messageAvatar} />
        </ProfileLink>
        <View style={styles.text}>
          <Text variant="headline" selectable>
            {code}
          </Text>
          <Text variant="footnote" color="textMuted" numberOfLines={1}>
            {creator.displayName}
          </Text>
        </View>
        <IconButton
          icon={CopyIcon}
          label={t('invites.copyLinkOf', { code })}
          variant="soft"
          onPress={() => copyInviteLink(invite)}
        />
        <IconButton
          icon={TrashIcon}
          label={t('invites.revokeLabel', { code })}
          variant="dangerSoft"
          isDisabled={revokeMutation.isPending}
          onPress={confirmRevocation}
        />
      </View>
      <View style={styles.details}>
        <IconLabel
          icon={UsersIcon}
          text={
            maxUses === null
              ? t('invites.uses', { count: uses })
              : t('invites.limitedUses', { uses, count: maxUses })
          }
        />
        <IconLabel
          icon={ClockIcon}
          text={
            expiresAt === null
              ? t('invites.neverExpires')
              : t('invites.expiresAt', { date: formatDate(expiresAt), time: formatTime(expiresAt) })
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, marginLeft: spacing.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
});
