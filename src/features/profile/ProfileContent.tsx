import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/account/Account';
import type { Role } from '@/api/generated';
import { Span, Text } from '@/components/Text';
import { QueryContent } from '@/features/connection/QueryContent';
import { ModerationActions } from '@/features/moderation/ModerationActions';
import { useBlockedUserIds } from '@/features/privacy/blocks';
import { useProfileQuery } from '@/features/users/profileQueries';
import { useUser } from '@/features/users/userQueries';
import { spacing } from '@/theme/metrics';

import { ContactButtons } from './ContactButtons';
import { EditProfileButton } from './EditProfileButton';
import { FriendshipButton } from './FriendshipButton';
import { ProfileBanner } from './ProfileBanner';
import { ProfileSections } from './ProfileSections';
import { SafetyButtons } from './SafetyButtons';

type ProfileContentProps = {
  userId: string;
  /** The community that the profile was opened in, with the user's nickname and roles there. */
  community?: { id: string; nickname: string | null; roles: Role[] };
};

export function ProfileContent({ userId, community }: ProfileContentProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = userId === useAccount().userId;
  const isBlocked = useBlockedUserIds().has(userId);
  const query = useProfileQuery(userId);
  // The cached summary keeps Block and Report available offline.
  const cachedUser = useUser(userId);
  const user = query.data?.user ?? cachedUser;
  if (!user) return <QueryContent query={query}>{() => null}</QueryContent>;

  const name = community?.nickname ?? user.displayName;
  const isOnline = !isBlocked && query.data?.details?.isOnline;
  const isContactable = !isOwn && !isBlocked && !user.isDeleted;
  return (
    <View role="dialog" aria-label={t('profile.title', { name })} aria-modal>
      <ProfileBanner user={user}>
        {isOwn && <EditProfileButton />}
        {isContactable && <FriendshipButton user={user} />}
      </ProfileBanner>
      <View style={styles.content}>
        <View>
          <Text role="heading" variant="title">
            {name}
          </Text>
          <Text variant="footnote" color="textMuted" selectable>
            {name !== user.displayName && `${user.displayName} · `}@{user.username}
            {isOnline && (
              <>
                {' · '}
                <Span color="successText">{t('common.online')}</Span>
              </>
            )}
          </Text>
        </View>
        {isContactable && <ContactButtons userId={userId} />}
        <ProfileSections
          user={user}
          roles={community?.roles ?? []}
          query={query}
          isBlocked={isBlocked}
        />
        {community && <ModerationActions communityId={community.id} userId={userId} />}
        {!isOwn && <SafetyButtons user={user} communityId={community?.id} isBlocked={isBlocked} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
});
