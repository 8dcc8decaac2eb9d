import type { UseQueryResult } from '@tanstack/react-query';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/account/Account';
import type { Profile, ProfileDetails, Role, UserSummary } from '@/api/generated';
import { Card } from '@/components/Card';
import type { IconComponent } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';
import { SettingsRow } from '@/components/SettingsRow';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { QueryContent } from '@/features/connection/QueryContent';
import { formatDate } from '@/i18n/formatters';
import { radius, spacing } from '@/theme/metrics';

import { MutualCommunities } from './MutualCommunities';
import { RoleChips } from './RoleChips';

type ProfileSectionsProps = {
  user: UserSummary;
  roles: Role[];
  query: UseQueryResult<Profile>;
  isBlocked: boolean;
};

/** The part of a profile that privacy can hide, or the reason for its absence. */
export function ProfileSections({
  user,
  roles,
  query,
  isBlocked,
}: ProfileSectionsProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = user.id === useAccount().userId;
  if (user.isDeleted) return <Notice icon={UserMinusIcon} title={t('profile.deletedTitle')} />;
  if (isBlocked) {
    return (
      <Notice
        icon={ProhibitIcon}
        title={t('profile.blockedTitle', { name: user.displayName })}
        description={t('profile.blockedDescription')}
      />
    );
  }
  return (
    <QueryContent query={query} skeleton={<SectionsSkeleton />}>
      {({ details }) =>
        details ? (
          <>
            <AboutCard details={details} roles={roles} />
            {!isOwn && <MutualCommunities communities={details.mutualCommunities} />}
          </>
        ) : (
          <Notice
            icon={LockSimpleIcon}
            title={t('profile.hiddenTitle')}
            description={t('profile.hiddenDescription')}
          />
        )
      }
    </QueryContent>
  );
}

function AboutCard({ details, roles }: { details: ProfileDetails; roles: Role[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.about}>
        <SectionHeader title={t('profile.about')} style={styles.aboutTitle} />
        {details.about !== '' && <Text selectable>{details.about}</Text>}
        <RoleChips roles={roles} />
        <Text variant="footnote" color="textMuted">
          {t('profile.joined', { date: formatDate(details.createdAt) })}
        </Text>
      </View>
    </Card>
  );
}

function Notice(props: { icon: IconComponent; title: string; description?: string }): ReactNode {
  return (
    <Card>
      <SettingsRow {...props} />
    </Card>
  );
}

function SectionsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="100%" height={104} borderRadius={radius.lg} />
      <SkeletonBlock width="45%" height={12} />
      <SkeletonBlock width="100%" height={52} borderRadius={radius.lg} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  about: { gap: spacing.sm, padding: 14 },
  aboutTitle: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
  skeleton: { gap: spacing.lg },
});
