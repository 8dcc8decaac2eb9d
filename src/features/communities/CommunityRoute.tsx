import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Community, Permission } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsSkeleton } from '@/components/Skeleton';
import { ErrorState } from '@/features/connection/ErrorState';
import { useLeaveWhenNotFound } from '@/features/connection/useLeaveWhenNotFound';

import { useCommunityQuery } from './communityQueries';
import { NoAccessScreen } from './NoAccessScreen';

type CommunityRouteProps = {
  /** Without it, any member may open the screen. */
  permission?: Permission;
  children: (community: Community) => ReactNode;
};

/** Loads the community of the route's `communityId`, and returns to Home when access is lost. */
export function CommunityRoute({ permission, children }: CommunityRouteProps): ReactNode {
  const { t } = useTranslation();
  const { communityId } = useLocalSearchParams<{ communityId: string }>();
  const { data: community, error, refetch } = useCommunityQuery(communityId);
  useLeaveWhenNotFound(error, t('communities.noLongerMember'));

  if (!community) {
    return (
      <Screen>
        <ScreenHeader />
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SettingsSkeleton rowCounts={[4, 3]} />
        )}
      </Screen>
    );
  }
  if (permission && !community.permissions.includes(permission)) return <NoAccessScreen />;
  return children(community);
}
