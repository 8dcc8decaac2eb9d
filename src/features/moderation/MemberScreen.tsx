import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Community, Member } from '@/api/generated';
import { Button } from '@/components/Button';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsSkeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { Text } from '@/components/Text';
import { CommunityProvider } from '@/features/channels/chat/CommunityProvider';
import { useMemberQuery } from '@/features/communities/memberQueries';
import { getMemberName } from '@/features/communities/members/memberDetails';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { QueryContent } from '@/features/connection/QueryContent';
import { ProfileLink } from '@/features/users/ProfileLink';
import { UserAvatar } from '@/features/users/UserAvatar';
import { formatDate } from '@/i18n/formatters';
import { navigateBack } from '@/lib/navigation';
import { spacing } from '@/theme/metrics';

import { MemberRolesCard } from './MemberRolesCard';
import { ModerationActions } from './ModerationActions';
import { isModerator } from './moderationQueries';
import { RecentMessages } from './RecentMessages';

type MemberScreenProps = { community: Community; userId: string };

export function MemberScreen({ community, userId }: MemberScreenProps): ReactNode {
  const { t } = useTranslation();
  const query = useMemberQuery(community.id, userId);
  return (
    <Screen>
      <ScreenHeader title={t('moderation.member.title')} />
      <ConnectionBanner />
      <QueryContent query={query} skeleton={<SettingsSkeleton rowCounts={[1, 3, 3]} />}>
        {(member) =>
          member ? (
            <CommunityProvider community={community}>
              <ScreenScrollView>
                <MemberHeading member={member} />
                <MemberRolesCard community={community} member={member} />
                <ModerationActions
                  communityId={community.id}
                  userId={userId}
                  onRemoved={navigateBack}
                />
                {isModerator(community) && <RecentMessages community={community} userId={userId} />}
              </ScreenScrollView>
            </CommunityProvider>
          ) : (
            <StateView
              icon={UserMinusIcon}
              title={t('moderation.member.goneTitle')}
              description={t('moderation.member.goneDescription')}
            >
              <Button label={t('communities.goBack')} variant="soft" onPress={navigateBack} />
            </StateView>
          )
        }
      </QueryContent>
    </Screen>
  );
}

function MemberHeading({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <ProfileLink userId={member.user.id}>
        <UserAvatar user={member.user} size={64} isOnline={member.isOnline} />
      </ProfileLink>
      <View style={styles.text}>
        <Text role="heading" variant="headline">
          {getMemberName(member)}
        </Text>
        <Text variant="footnote" color="textMuted">
          {`@${member.user.username} · `}
          {t('moderation.member.joined', { date: formatDate(member.joinedAt) })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
